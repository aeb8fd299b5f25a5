<!-- Machine-written translation. -->
<resources>
    <string name="widget_small_name">Nivel más alto</string>
    <string name="widget_small_description">El más alto de sus niveles de gripe, VRS y COVID.</string>
    <string name="widget_medium_name">Los tres niveles</string>
    <string name="widget_medium_description">Gripe, VRS y COVID donde usted vive.</string>
    <string name="widget_open_app">Abra Tidemark para ver sus niveles</string>
</resources>
