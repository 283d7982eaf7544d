<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="no_snapshot_title">Brak minutników</string>
    <string name="no_snapshot_hint">Otwórz Appliance Timer na telefonie.</string>
</resources>
