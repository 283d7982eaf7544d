<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="WidgetText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">middle</item>
        <item name="android:singleLine">true</item>
        <item name="android:textColor">@color/timer_text_secondary</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:textColor">@color/timer_text</item>
        <item name="android:textSize">15sp</item>
        <item name="android:textStyle">bold</item>
    </style>

    <!-- Auto-sizing needs a bounded height, and does not work with singleLine. -->
    <style name="WidgetTime" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:autoSizeMaxTextSize">44sp</item>
        <item name="android:autoSizeMinTextSize">12sp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:fontFeatureSettings">tnum</item>
        <item name="android:gravity">bottom|start</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/timer_text</item>
        <item name="android:textStyle">bold</item>
    </style>
</resources>
