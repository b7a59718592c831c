<resources>
    <color name="mask">#0B4A33</color>
    <color name="ground">#EEF3EE</color>
    <color name="trace">#0F6B48</color>
</resources>
