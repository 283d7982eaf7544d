<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Temporizadores</string>
    <string name="widget_description">Mira qué aparato termina antes.</string>
    <string name="widget_empty_title">Nada en marcha</string>
    <string name="widget_empty_hint">Inicia un temporizador en la app.</string>
</resources>
