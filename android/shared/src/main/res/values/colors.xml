<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="timer_background">#F1F4EE</color>
    <color name="timer_surface">#FFFFFF</color>
    <color name="timer_header">#415D43</color>
    <color name="timer_text">#131313</color>
    <color name="timer_text_secondary">#566056</color>
    <color name="timer_primary">#415D43</color>
    <color name="timer_running_surface">#DFEBDD</color>
    <color name="timer_warning_surface">#FCF0C4</color>
</resources>
