<resources>
    <string name="app_name">Stillroom</string>
</resources>
