<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Cronometre</string>
    <string name="widget_description">Vezi ce aparat termină primul.</string>
    <string name="widget_empty_title">Nimic pornit</string>
    <string name="widget_empty_hint">Pornește un cronometru din aplicație.</string>
</resources>
