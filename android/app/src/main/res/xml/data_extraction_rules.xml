<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 12 and later. Recordings stay out of the cloud: past 25 MB, nothing is backed up. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="root" path="servo-terminal.db" />
        <include domain="root" path="servo-terminal.db-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="root" path="servo-terminal.db" />
        <include domain="root" path="servo-terminal.db-wal" />
        <include domain="file" path="recordings" />
    </device-transfer>
</data-extraction-rules>
