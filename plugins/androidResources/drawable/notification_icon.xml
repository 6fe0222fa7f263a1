<?xml version="1.0" encoding="utf-8"?>
<!-- A plain bell: the status bar must not show the app's mark while the disguise icon is active. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:fillColor="#FFFFFFFF"
    android:pathData="M12,3 C8.4,3 6,5.7 6,9.5 L6,14 L4,17 L4,18 L20,18 L20,17 L18,14 L18,9.5 C18,5.7 15.6,3 12,3 Z M9.5,19.5 C9.5,20.9 10.6,22 12,22 C13.4,22 14.5,20.9 14.5,19.5 Z" />
</vector>
