<!-- Machine-written translation. -->
<resources>
    <string name="widget_small_name">Högsta nivån</string>
    <string name="widget_small_description">Den högsta av dina nivåer för influensa, RS-virus och covid.</string>
    <string name="widget_medium_name">Alla tre nivåer</string>
    <string name="widget_medium_description">Influensa, RS-virus och covid där du bor.</string>
    <string name="widget_open_app">Öppna Tidemark för att se dina nivåer</string>
</resources>
