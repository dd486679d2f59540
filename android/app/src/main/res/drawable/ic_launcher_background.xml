<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="#3F1CA8"
        android:startColor="#6B3DEB" />
</shape>
