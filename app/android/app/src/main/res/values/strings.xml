<resources>
    <string name="app_name" translatable="false">Tidemark</string>
    <string name="widget_small_name">Highest level</string>
    <string name="widget_small_description">The highest of your flu, RSV and COVID levels.</string>
    <string name="widget_medium_name">All three levels</string>
    <string name="widget_medium_description">Flu, RSV and COVID where you live.</string>
    <string name="widget_open_app">Open Tidemark to see your levels</string>
</resources>
