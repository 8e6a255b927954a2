<resources>
    <string name="app_name">Pouncebook</string>
</resources>
