<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="@color/tercet_primary"
        android:pathData="M108.9,105.9h70.2a9.9,9.9 0 0 1 0,19.8h-70.2a9.9,9.9 0 0 1 0,-19.8z" />
    <path
        android:fillColor="@color/tercet_primary"
        android:pathData="M123.9,137.1h40.2a9.9,9.9 0 0 1 0,19.8h-40.2a9.9,9.9 0 0 1 0,-19.8z" />
    <path
        android:fillColor="@color/tercet_primary"
        android:pathData="M138.9,168.3h10.2a9.9,9.9 0 0 1 0,19.8h-10.2a9.9,9.9 0 0 1 0,-19.8z" />
</vector>
