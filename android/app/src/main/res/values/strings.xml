<resources>
    <string name="app_name">Five Side</string>
</resources>
