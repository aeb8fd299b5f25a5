<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3 7L9 13L13 9L21 17M16 17H21V12"
        android:strokeColor="@color/widget_text"
        android:strokeLineCap="round"
        android:strokeWidth="2"
        android:strokeLineJoin="round" />
</vector>
