<!-- A servo horn with its drilled holes, under the arc that it sweeps. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M30,46 A31,31 0 0 1 58,31"
        android:strokeColor="#F4FAF5"
        android:strokeLineCap="round"
        android:strokeWidth="3.5" />
    <group
        android:pivotX="50"
        android:pivotY="63"
        android:rotation="40">
        <path
            android:fillColor="#E3B341"
            android:fillType="evenOdd"
            android:pathData="M37.3,60.2 L44.1,32.7 A6,6 0 0 1 55.9,32.7 L62.7,60.2 A13,13 0 1 1 37.3,60.2 Z M45,63 a5,5 0 1 0 10,0 a5,5 0 1 0 -10,0 Z M47.7,35 a2.3,2.3 0 1 0 4.6,0 a2.3,2.3 0 1 0 -4.6,0 Z M47.7,46 a2.3,2.3 0 1 0 4.6,0 a2.3,2.3 0 1 0 -4.6,0 Z" />
    </group>
</vector>
