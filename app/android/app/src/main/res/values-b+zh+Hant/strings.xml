<!-- Machine-written translation. -->
<resources>
    <string name="widget_small_name">最高等級</string>
    <string name="widget_small_description">流感、RSV 和新冠之中最高的等級。</string>
    <string name="widget_medium_name">三項等級</string>
    <string name="widget_medium_description">您所在地區的流感、RSV 和新冠。</string>
    <string name="widget_open_app">開啟 Tidemark 查看等級</string>
</resources>
