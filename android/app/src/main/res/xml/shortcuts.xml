<?xml version="1.0" encoding="utf-8"?>
<!-- Google Assistant supports custom intents in en-US only. LauncherShortcuts.kt covers every language. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:app="http://schemas.android.com/apk/res-auto">

    <capability
        android:name="custom.actions.intent.START_PROGRAM"
        app:queryPatterns="@array/start_program_queries">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.appliancetimer.shortcuts.ChooseProgramActivity"
            android:targetPackage="app.appliancetimer">
            <parameter
                android:name="program"
                android:key="program"
                android:mimeType="https://schema.org/Text" />
            <parameter
                android:name="appliance"
                android:key="appliance"
                android:mimeType="https://schema.org/Text" />
        </intent>
    </capability>

    <capability
        android:name="custom.actions.intent.GET_APPLIANCE_STATUS"
        app:queryPatterns="@array/appliance_status_queries">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.appliancetimer.shortcuts.StatusActivity"
            android:targetPackage="app.appliancetimer">
            <parameter
                android:name="appliance"
                android:key="appliance"
                android:mimeType="https://schema.org/Text" />
        </intent>
    </capability>
</shortcuts>
