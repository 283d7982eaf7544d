<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="no_snapshot_title">अभी कोई टाइमर नहीं</string>
    <string name="no_snapshot_hint">अपने फ़ोन पर Appliance Timer खोलें।</string>
</resources>
