<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>

        <!-- Dialogs, pickers, the text cursor and selection handles. -->
        <item name="colorPrimary">@color/action</item>
        <item name="colorAccent">@color/action</item>
        <item name="colorBackgroundFloating">@color/card</item>
        <item name="android:colorBackgroundFloating">@color/card</item>
        <item name="dialogCornerRadius">22dp</item>

        <!-- Text fields draw their own border, and AppCompat's underline can crash TextInput. -->
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="LaunchTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/page</item>
        <item name="bootSplashLogo">@drawable/launch_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
