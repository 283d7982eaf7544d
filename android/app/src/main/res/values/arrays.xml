<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string-array name="start_program_queries" translatable="false">
        <item>start $program on (the)? $appliance</item>
        <item>track $program on (the)? $appliance</item>
    </string-array>
    <string-array name="appliance_status_queries" translatable="false">
        <item>(get|check|show)? (the)? status of (the)? $appliance</item>
        <item>how long is left on (the)? $appliance</item>
    </string-array>
</resources>
