<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="20dp"
    android:height="16dp"
    android:viewportWidth="20"
    android:viewportHeight="16">
    <path
        android:pathData="M2.5 14.5V11.5M7.5 14.5V8.5M12.5 14.5V5M17.5 14.5V1.5"
        android:strokeColor="@color/widget_text"
        android:strokeLineCap="round"
        android:strokeWidth="3"
        android:strokeAlpha="0.25" />
</vector>
