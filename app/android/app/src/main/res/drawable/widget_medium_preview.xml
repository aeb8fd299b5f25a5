<!-- The widget picker's image. It has no text, so it serves every language. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="100dp"
    android:viewportWidth="200"
    android:viewportHeight="100">
    <path
        android:fillColor="@color/widget_background"
        android:pathData="M16 0H184Q200 0 200 16V84Q200 100 184 100H16Q0 100 0 84V16Q0 0 16 0Z" />
    <path
        android:pathData="M16 17H18"
        android:strokeColor="@color/brand"
        android:strokeLineCap="round"
        android:strokeWidth="12" />
    <path
        android:pathData="M34 17H80M150 17H186M14 40H40M14 61H44M14 82H56"
        android:strokeColor="@color/no_data_fill"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:pathData="M146 40H181"
        android:strokeColor="@color/high_fill"
        android:strokeLineCap="round"
        android:strokeWidth="16" />
    <path
        android:pathData="M126 61H181"
        android:strokeColor="@color/moderate_fill"
        android:strokeLineCap="round"
        android:strokeWidth="16" />
    <path
        android:pathData="M150 82H181"
        android:strokeColor="@color/low_fill"
        android:strokeLineCap="round"
        android:strokeWidth="16" />
</vector>
