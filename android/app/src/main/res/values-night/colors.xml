<resources>
    <color name="ground">#0A1511</color>
    <color name="trace">#55D19A</color>
</resources>
