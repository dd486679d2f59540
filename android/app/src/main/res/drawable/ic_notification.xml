<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M4.2,3.53h15.6a2.2,2.2 0 0 1 0,4.4h-15.6a2.2,2.2 0 0 1 0,-4.4z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M7.53,10.47h8.93a2.2,2.2 0 0 1 0,4.4h-8.93a2.2,2.2 0 0 1 0,-4.4z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M10.87,17.4h2.27a2.2,2.2 0 0 1 0,4.4h-2.27a2.2,2.2 0 0 1 0,-4.4z" />
</vector>
