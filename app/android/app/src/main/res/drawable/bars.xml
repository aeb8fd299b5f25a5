<!-- The image level reveals the filled bars from the left, a quarter of the width each. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@drawable/bars_empty" />
    <item>
        <clip
            android:clipOrientation="horizontal"
            android:drawable="@drawable/bars_filled"
            android:gravity="left" />
    </item>
</layer-list>
