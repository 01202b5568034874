<resources>
    <string name="app_name">FiveSide</string>
</resources>
