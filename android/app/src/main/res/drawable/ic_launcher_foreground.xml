<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M38.4,37.07h31.2a4.4,4.4 0 0 1 0,8.8h-31.2a4.4,4.4 0 0 1 0,-8.8z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M45.07,50.93h17.87a4.4,4.4 0 0 1 0,8.8h-17.87a4.4,4.4 0 0 1 0,-8.8z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M51.73,64.8h4.53a4.4,4.4 0 0 1 0,8.8h-4.53a4.4,4.4 0 0 1 0,-8.8z" />
</vector>
