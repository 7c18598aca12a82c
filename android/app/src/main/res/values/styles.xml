<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/earshot_selection</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:forceDarkAllowed">false</item>
    <item name="android:windowBackground">@color/earshot_background</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:statusBarColor">@color/earshot_background</item>
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/ic_launcher_foreground</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/earshot_background</item>
  </style>
</resources>
