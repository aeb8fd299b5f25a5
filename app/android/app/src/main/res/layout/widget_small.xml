<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetFrame">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="4"
        android:baselineAligned="false"
        android:gravity="center_vertical">

        <ImageView style="@style/WidgetLogo" />

        <TextView
            android:id="@+id/widget_title"
            style="@style/WidgetTitle"
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="1" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="4dp"
        android:gravity="center_vertical">

        <TextView
            android:id="@+id/widget_pathogen"
            style="@style/WidgetText"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:textColor="@color/widget_muted_text" />

        <ImageView
            android:id="@+id/widget_trend"
            android:layout_width="20dp"
            android:layout_height="20dp"
            android:layout_marginStart="6dp" />
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="4"
        android:baselineAligned="false"
        android:gravity="center_vertical">

        <ImageView
            android:id="@+id/widget_bars"
            android:layout_width="22dp"
            android:layout_height="18dp"
            android:layout_marginEnd="6dp"
            android:src="@drawable/bars" />

        <TextView
            android:id="@+id/widget_level"
            style="@style/WidgetTitle"
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="1"
            android:autoSizeMaxTextSize="32sp"
            android:maxLines="1" />
    </LinearLayout>

    <TextView
        android:id="@+id/widget_caption"
        style="@style/WidgetCaption"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="3" />
</LinearLayout>
