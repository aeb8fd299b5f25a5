<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/widget_background" />
    <corners android:radius="@dimen/widget_corner_radius" />
</shape>
