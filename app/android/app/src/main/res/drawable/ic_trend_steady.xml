<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3 12H21M17 8L21 12L17 16"
        android:strokeColor="@color/widget_text"
        android:strokeLineCap="round"
        android:strokeWidth="2"
        android:strokeLineJoin="round" />
</vector>
