<resources>
    <string name="app_name" translatable="false">Inkcue</string>
    <string name="recording_channel_name">Recording</string>
    <string name="recording_notification_title">Recording in progress</string>
    <string name="recording_notification_text">Tap to return to Inkcue.</string>
</resources>
