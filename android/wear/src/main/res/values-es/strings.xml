<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="no_snapshot_title">Aún no hay temporizadores</string>
    <string name="no_snapshot_hint">Abre Appliance Timer en tu teléfono.</string>
</resources>
