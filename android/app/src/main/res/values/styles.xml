<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/tercet_primary</item>
        <item name="colorPrimary">@color/tercet_primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/tercet_background</item>
    </style>

    <style name="LaunchTheme" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/launch_mark</item>
        <item name="windowSplashScreenBackground">@color/tercet_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>
</resources>
