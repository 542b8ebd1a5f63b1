<?xml version="1.0" encoding="utf-8"?>
<!-- A themed icon uses only the alpha channel, so the keyhole is a cutout. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="180"
    android:viewportHeight="180">
    <group android:translateX="30" android:translateY="30">
        <path
            android:fillAlpha="0.3"
            android:fillColor="#ffffff"
            android:pathData="M46,22h28a6,6 0,0 1,6,6v8a6,6 0,0 1,-6,6h-28a6,6 0,0 1,-6,-6v-8a6,6 0,0 1,6,-6z" />
        <path
            android:fillAlpha="0.5"
            android:fillColor="#ffffff"
            android:pathData="M40,29h40a7,7 0,0 1,7,7v6a7,7 0,0 1,-7,7h-40a7,7 0,0 1,-7,-7v-6a7,7 0,0 1,7,-7z" />
        <path
            android:fillType="evenOdd"
            android:fillColor="#ffffff"
            android:pathData="M37,37h46a11,11 0,0 1,11,11v38a11,11 0,0 1,-11,11h-46a11,11 0,0 1,-11,-11v-38a11,11 0,0 1,11,-11zM55.45,68.77a9,9 0,1 1,9.1,0L67,82H53z" />
    </group>
</vector>
