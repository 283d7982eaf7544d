<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="no_snapshot_title">No timers yet</string>
    <string name="no_snapshot_hint">Open Appliance Timer on your phone.</string>
</resources>
