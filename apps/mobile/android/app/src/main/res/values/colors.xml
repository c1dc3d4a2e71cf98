<resources>
  <color name="background">#F8FAFC</color>
  <color name="brand">#6D3AE6</color>
  <color name="icon_background">#0F172A</color>
</resources>
