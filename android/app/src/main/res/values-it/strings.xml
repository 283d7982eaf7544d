<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Timer</string>
    <string name="widget_description">Guarda quale apparecchio finisce per primo.</string>
    <string name="widget_empty_title">Niente in funzione</string>
    <string name="widget_empty_hint">Avvia un timer nell’app.</string>
</resources>
