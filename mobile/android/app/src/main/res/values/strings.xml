<resources>
    <string name="app_name">Leadlark</string>
</resources>
