<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Timers</string>
    <string name="widget_description">See which appliance finishes next.</string>
    <string name="widget_empty_title">Nothing running</string>
    <string name="widget_empty_hint">Start a timer in the app.</string>
</resources>
