<!-- Machine-written translation. -->
<resources>
    <string name="widget_small_name">Najwyższy poziom</string>
    <string name="widget_small_description">Najwyższy z poziomów grypy, RSV i COVID.</string>
    <string name="widget_medium_name">Wszystkie trzy poziomy</string>
    <string name="widget_medium_description">Grypa, RSV i COVID w Twojej okolicy.</string>
    <string name="widget_open_app">Otwórz Tidemark, aby zobaczyć poziomy</string>
</resources>
