<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/brand</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <!-- Android 12 and later draw the launcher icon on the page colour instead. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

    <style name="WidgetFrame" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">12dp</item>
    </style>

    <!-- The frame's content description speaks for its texts. -->
    <style name="WidgetText" parent="">
        <item name="android:ellipsize">end</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:includeFontPadding">false</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/widget_text</item>
        <item name="android:textSize">15sp</item>
    </style>

    <!-- Shrinks to fit its bounds from Android 8. The minimum is in dp, so a large font scale fits too. -->
    <style name="WidgetFittedText" parent="WidgetText">
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:autoSizeMinTextSize">10dp</item>
        <item name="android:autoSizeMaxTextSize">16sp</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:hyphenationFrequency">normal</item>
        <item name="android:maxLines">2</item>
    </style>

    <style name="WidgetTitle" parent="WidgetFittedText">
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetCaption" parent="WidgetFittedText">
        <item name="android:autoSizeMaxTextSize">14sp</item>
        <item name="android:textColor">@color/widget_muted_text</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetLogo" parent="">
        <item name="android:layout_width">20dp</item>
        <item name="android:layout_height">20dp</item>
        <item name="android:layout_marginEnd">8dp</item>
        <item name="android:src">@drawable/logo</item>
    </style>
</resources>
