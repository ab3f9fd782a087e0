<resources>
    <string name="app_name">Dialglow</string>
</resources>
