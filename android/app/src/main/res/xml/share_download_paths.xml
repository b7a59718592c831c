<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's file of this name. Only these two folders can be shared. -->
<paths>
    <cache-path name="exports" path="exports/" />
    <files-path name="recordings" path="recordings/" />
</paths>
