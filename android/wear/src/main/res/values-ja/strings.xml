<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="no_snapshot_title">タイマーはまだありません</string>
    <string name="no_snapshot_hint">スマートフォンでAppliance Timerを開いてください。</string>
</resources>
