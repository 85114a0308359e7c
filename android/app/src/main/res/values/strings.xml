<resources>
    <string name="app_name">Tidewren</string>
</resources>
