<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_name">टाइमर</string>
    <string name="widget_description">देखें कि कौन-सा उपकरण सबसे पहले पूरा होगा।</string>
    <string name="widget_empty_title">कुछ नहीं चल रहा</string>
    <string name="widget_empty_hint">ऐप में टाइमर शुरू करें।</string>
</resources>
