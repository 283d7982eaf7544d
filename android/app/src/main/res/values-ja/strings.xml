<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">タイマー</string>
    <string name="widget_description">次に終わる家電を確認できます。</string>
    <string name="widget_empty_title">動作中の家電なし</string>
    <string name="widget_empty_hint">アプリでタイマーを開始できます。</string>
</resources>
