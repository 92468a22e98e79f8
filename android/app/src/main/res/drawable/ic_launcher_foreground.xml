<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path android:fillColor="#0E2052" android:pathData="M25 44h50v32a3 3 0 0 1 -3 3h-44a3 3 0 0 1 -3 -3z" />
        <path android:fillColor="#86A9F6" android:pathData="M34 59h10a2 2 0 0 1 2 2v8a2 2 0 0 1 -2 2h-10a2 2 0 0 1 -2 -2v-8a2 2 0 0 1 2 -2z" />
        <path android:fillColor="#F5B759" android:pathData="M54 59h11a2 2 0 0 1 2 2v18h-15v-18a2 2 0 0 1 2 -2z" />
        <path android:fillColor="#A9C1FA" android:pathData="M35 23h10l-2 23a7 7 0 0 1 -14 0zM55 23h10l6 23a7 7 0 0 1 -14 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M25 23h10l-6 23a7 7 0 0 1 -14 0zM45 23h10l2 23a7 7 0 0 1 -14 0zM65 23h10l10 23a7 7 0 0 1 -14 0z" />
    </group>
</vector>
