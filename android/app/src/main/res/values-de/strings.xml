<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Timer</string>
    <string name="widget_description">Sieh, welches Gerät als Nächstes fertig ist.</string>
    <string name="widget_empty_title">Nichts läuft</string>
    <string name="widget_empty_hint">Starte einen Timer in der App.</string>
</resources>
