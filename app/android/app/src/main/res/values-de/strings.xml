<!-- Machine-written translation. -->
<resources>
    <string name="widget_small_name">Höchste Stufe</string>
    <string name="widget_small_description">Die höchste Ihrer Stufen für Grippe, RSV und COVID.</string>
    <string name="widget_medium_name">Alle drei Stufen</string>
    <string name="widget_medium_description">Grippe, RSV und COVID an Ihrem Wohnort.</string>
    <string name="widget_open_app">Öffnen Sie Tidemark, um Ihre Stufen zu sehen</string>
</resources>
