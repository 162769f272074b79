<resources>
    <string name="app_name">Bikam</string>
</resources>
