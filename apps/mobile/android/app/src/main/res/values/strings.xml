<resources>
  <string name="app_name">Covey</string>
</resources>
