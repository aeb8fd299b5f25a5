<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M8 10V6.5A4 4 0 0 1 16 6.5V10"
        android:strokeColor="@color/widget_primary"
        android:strokeLineCap="round"
        android:strokeWidth="2" />
    <path
        android:fillColor="@color/widget_primary"
        android:fillType="evenOdd"
        android:pathData="M6 9H18Q20 9 20 11V20Q20 22 18 22H6Q4 22 4 20V11Q4 9 6 9ZM10 15.5A2 2 0 0 0 14 15.5A2 2 0 0 0 10 15.5Z" />
</vector>
