<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">Minutniki</string>
    <string name="widget_description">Zobacz, które urządzenie skończy jako następne.</string>
    <string name="widget_empty_title">Nic nie pracuje</string>
    <string name="widget_empty_hint">Uruchom minutnik w aplikacji.</string>
</resources>
