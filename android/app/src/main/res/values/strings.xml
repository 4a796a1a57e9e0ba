<resources>
    <string name="app_name">Whorl</string>
</resources>
