<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Minuteurs</string>
    <string name="widget_description">Voyez quel appareil termine en premier.</string>
    <string name="widget_empty_title">Rien en cours</string>
    <string name="widget_empty_hint">Lancez un minuteur dans l’app.</string>
</resources>
