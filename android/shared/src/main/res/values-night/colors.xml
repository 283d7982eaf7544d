<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="timer_background">#131313</color>
    <color name="timer_surface">#1E1E1E</color>
    <color name="timer_text">#F4F6F2</color>
    <color name="timer_text_secondary">#A9B0A7</color>
    <color name="timer_primary">#8FB594</color>
    <color name="timer_running_surface">#1B2B20</color>
    <color name="timer_warning_surface">#322B0E</color>
</resources>
