<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineCap="round"
        android:pathData="M2.5,17 a9.5,9.5 0 0 1 19,0 M12,17 l0.6,-13" />
    <path android:fillColor="#FFFFFF" android:pathData="M9.5,17 a2.5,2.5 0 1 1 5,0 a2.5,2.5 0 1 1 -5,0 z" />
</vector>
