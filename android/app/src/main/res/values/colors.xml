<resources>
  <color name="earshot_background">#000000</color>
  <color name="earshot_selection">#3b82f6</color>
</resources>
