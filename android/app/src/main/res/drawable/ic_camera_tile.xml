<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3,7h4.5l2,-3h5l2,3H21v13H3z M8.5,13a3.5,3.5 0 1,0 7,0a3.5,3.5 0 1,0 -7,0"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
