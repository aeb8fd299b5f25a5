<!-- Machine-written translation. -->
<resources>
    <string name="widget_small_name">Nível mais alto</string>
    <string name="widget_small_description">O mais alto dos seus níveis de gripe, VSR e COVID.</string>
    <string name="widget_medium_name">Os três níveis</string>
    <string name="widget_medium_description">Gripe, VSR e COVID na sua região.</string>
    <string name="widget_open_app">Abra o Tidemark para ver os seus níveis</string>
</resources>
