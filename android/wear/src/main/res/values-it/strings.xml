<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="no_snapshot_title">Ancora nessun timer</string>
    <string name="no_snapshot_hint">Apri Appliance Timer sul telefono.</string>
</resources>
