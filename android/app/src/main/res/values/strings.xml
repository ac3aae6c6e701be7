<resources>
    <string name="app_name">Inkcue</string>
</resources>
