<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="@color/no_data_fill" />
    <corners android:radius="24dp" />
</shape>
