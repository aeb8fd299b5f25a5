<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="0dp"
    android:layout_weight="1"
    android:baselineAligned="false"
    android:gravity="center_vertical">

    <TextView
        android:id="@+id/widget_pathogen"
        style="@style/WidgetFittedText"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_marginEnd="4dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="17dp"
        android:maxLines="1" />

    <LinearLayout
        android:id="@+id/widget_badge"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="1dp"
        android:layout_marginBottom="1dp"
        android:gravity="center_vertical"
        android:minHeight="30dp"
        android:paddingStart="10dp"
        android:paddingEnd="12dp">

        <ImageView
            android:id="@+id/widget_bars"
            android:layout_width="18dp"
            android:layout_height="14dp"
            android:layout_marginEnd="6dp"
            android:src="@drawable/bars" />

        <TextView
            android:id="@+id/widget_level"
            style="@style/WidgetText"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:textStyle="bold" />
    </LinearLayout>

    <ImageView
        android:id="@+id/widget_trend"
        android:layout_width="22dp"
        android:layout_height="22dp"
        android:layout_marginStart="8dp" />
</LinearLayout>
