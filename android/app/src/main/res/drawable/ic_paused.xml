<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="16dp"
    android:height="16dp"
    android:viewportWidth="16"
    android:viewportHeight="16">
    <path
        android:pathData="M5,3.5v9M11,3.5v9"
        android:strokeColor="@color/timer_text_secondary"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
</vector>
