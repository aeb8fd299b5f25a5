<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFrame"
    android:gravity="center_horizontal">

    <ImageView
        android:id="@+id/widget_icon"
        android:layout_width="32dp"
        android:layout_height="0dp"
        android:layout_marginBottom="8dp"
        android:layout_weight="4"
        android:scaleType="fitEnd"
        android:src="@drawable/logo" />

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetTitle"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="5"
        android:gravity="center_horizontal|top"
        android:maxLines="4"
        android:text="@string/widget_open_app" />
</LinearLayout>
