<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes of assets/app-icon.svg, whose 120 units fill the visible 72 dp. -->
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
            android:fillColor="#ffffff"
            android:pathData="M37,37h46a11,11 0,0 1,11,11v38a11,11 0,0 1,-11,11h-46a11,11 0,0 1,-11,-11v-38a11,11 0,0 1,11,-11z" />
        <path
            android:fillColor="#1670de"
            android:pathData="M55.45,68.77a9,9 0,1 1,9.1,0L67,82H53z" />
    </group>
</vector>
