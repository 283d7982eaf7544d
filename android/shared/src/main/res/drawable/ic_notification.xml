<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M6,2h12a3,3 0,0 1,3 3v14a3,3 0,0 1,-3 3h-12a3,3 0,0 1,-3 -3v-14a3,3 0,0 1,3 -3zM6,4.2h5v1.8h-5zM16,5.1a1,1 0,1 0,2 0a1,1 0,1 0,-2 0zM6,14a6,6 0,1 0,12 0a6,6 0,1 0,-12 0z" />
    <path
        android:pathData="M12,10.6v3.4l2.4,1.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.7" />
</vector>
