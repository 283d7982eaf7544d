<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="no_snapshot_title">Încă niciun cronometru</string>
    <string name="no_snapshot_hint">Deschide Appliance Timer pe telefon.</string>
</resources>
