<resources>
    <string name="app_name">بكام</string>
</resources>
