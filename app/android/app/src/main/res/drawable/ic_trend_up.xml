<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3 17L9 11L13 15L21 7M16 7H21V12"
        android:strokeColor="@color/widget_text"
        android:strokeLineCap="round"
        android:strokeWidth="2"
        android:strokeLineJoin="round" />
</vector>
