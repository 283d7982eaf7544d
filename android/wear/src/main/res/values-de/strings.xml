<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="no_snapshot_title">Noch keine Timer</string>
    <string name="no_snapshot_hint">Öffne Appliance Timer auf deinem Telefon.</string>
</resources>
