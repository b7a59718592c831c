<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 11 and earlier. Later ones read data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="root" path="servo-terminal.db" />
    <include domain="root" path="servo-terminal.db-wal" />
</full-backup-content>
