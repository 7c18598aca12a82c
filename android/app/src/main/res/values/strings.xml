<resources>
  <string name="app_name">Earshot</string>
</resources>
