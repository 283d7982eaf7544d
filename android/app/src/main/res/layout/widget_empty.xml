<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/empty_root"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_surface"
    android:gravity="center"
    android:orientation="vertical"
    android:padding="10dp">

    <ImageView
        android:layout_width="52dp"
        android:layout_height="52dp"
        android:importantForAccessibility="no"
        android:src="@drawable/appliance_washer" />

    <TextView
        android:id="@+id/empty_title"
        style="@style/WidgetText.Title"
        android:gravity="center"
        android:singleLine="false"
        android:text="@string/widget_empty_title" />

    <TextView
        android:id="@+id/empty_hint"
        style="@style/WidgetText"
        android:gravity="center"
        android:singleLine="false"
        android:text="@string/widget_empty_hint" />
</LinearLayout>
