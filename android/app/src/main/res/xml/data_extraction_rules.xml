<?xml version="1.0" encoding="utf-8"?>
<!--
    Only the default AsyncStorage database is backed up. That excludes the Auth credentials
    (files/async-storage/databases/credentials), pending commands, and the notification library's
    trigger database, whose restored rows would have no alarms.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="AsyncStorage" />
        <include domain="database" path="AsyncStorage-wal" />
    </device-transfer>
</data-extraction-rules>
