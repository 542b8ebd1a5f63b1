<?xml version="1.0" encoding="utf-8"?>
<!-- The gradient of assets/app-icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="180"
    android:viewportHeight="180">
    <path android:pathData="M0,0h180v180h-180z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#0a4fc4"
                android:endX="150"
                android:endY="150"
                android:startColor="#2b9bff"
                android:startX="30"
                android:startY="30"
                android:type="linear" />
        </aapt:attr>
    </path>
</vector>
