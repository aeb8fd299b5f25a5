<!-- Machine-written translation. -->
<resources>
    <string name="widget_small_name">Livello più alto</string>
    <string name="widget_small_description">Il più alto tra i livelli di influenza, VRS e COVID.</string>
    <string name="widget_medium_name">Tutti e tre i livelli</string>
    <string name="widget_medium_description">Influenza, VRS e COVID nella sua zona.</string>
    <string name="widget_open_app">Apra Tidemark per vedere i livelli</string>
</resources>
