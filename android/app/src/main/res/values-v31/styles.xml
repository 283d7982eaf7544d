<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- From Android 12 the system draws the launch screen from the app icon. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/timer_background</item>
    </style>
</resources>
