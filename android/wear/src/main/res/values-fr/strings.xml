<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="no_snapshot_title">Aucun minuteur</string>
    <string name="no_snapshot_hint">Ouvrez Appliance Timer sur votre téléphone.</string>
</resources>
