<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path android:fillColor="#FFFFFF" android:pathData="M25 23h10l-6 23a7 7 0 0 1 -14 0zM45 23h10l2 23a7 7 0 0 1 -14 0zM65 23h10l10 23a7 7 0 0 1 -14 0z" />
        <path android:fillColor="#99FFFFFF" android:pathData="M35 23h10l-2 23a7 7 0 0 1 -14 0zM55 23h10l6 23a7 7 0 0 1 -14 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M25 57h50v22h-8v-17h-15v17h-27z" />
    </group>
</vector>
