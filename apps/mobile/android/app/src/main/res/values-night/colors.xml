<resources>
  <color name="background">#060A15</color>
  <color name="brand">#B39DFB</color>
</resources>
