<?xml version="1.0" encoding="utf-8"?>
<!-- The fractional inset keeps the symbol inside the adaptive icon's safe zone. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/ic_notification"
    android:inset="27%" />
