<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/session_root"
    android:layout_width="match_parent"
    android:layout_height="48dp"
    android:layout_marginTop="4dp"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingHorizontal="8dp">

    <ImageView
        android:id="@+id/session_image"
        android:layout_width="30dp"
        android:layout_height="30dp"
        android:layout_marginEnd="6dp"
        android:importantForAccessibility="no" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/session_name"
            style="@style/WidgetText" />

        <Chronometer
            android:id="@+id/session_chronometer"
            style="@style/WidgetText.Title" />

        <TextView
            android:id="@+id/session_static_time"
            style="@style/WidgetText.Title" />
    </LinearLayout>

    <ImageView
        android:id="@+id/paused_icon"
        android:layout_width="16dp"
        android:layout_height="16dp"
        android:src="@drawable/ic_paused" />
</LinearLayout>
