<!-- The widget picker's image. It has no text, so it serves every language. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="100dp"
    android:height="100dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <path
        android:fillColor="@color/widget_background"
        android:pathData="M16 0H84Q100 0 100 16V84Q100 100 84 100H16Q0 100 0 84V16Q0 0 16 0Z" />
    <path
        android:pathData="M16 17H18"
        android:strokeColor="@color/brand"
        android:strokeLineCap="round"
        android:strokeWidth="12" />
    <path
        android:pathData="M34 17H70M14 50H36M14 86H58"
        android:strokeColor="@color/no_data_fill"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
    <path
        android:pathData="M13 74V71M20 74V67M27 74V63"
        android:strokeColor="@color/high_headline"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:pathData="M44 69H76"
        android:strokeColor="@color/high_headline"
        android:strokeLineCap="round"
        android:strokeWidth="13" />
</vector>
