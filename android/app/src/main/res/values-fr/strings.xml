<resources>
    <string name="recording_channel_name">Enregistrement</string>
    <string name="recording_notification_title">Enregistrement en cours</string>
    <string name="recording_notification_text">Touchez pour revenir à Inkcue.</string>
</resources>
