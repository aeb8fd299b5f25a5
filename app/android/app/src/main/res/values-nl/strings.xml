<!-- Machine-written translation. -->
<resources>
    <string name="widget_small_name">Hoogste niveau</string>
    <string name="widget_small_description">Het hoogste van uw niveaus voor griep, RS-virus en corona.</string>
    <string name="widget_medium_name">Alle drie de niveaus</string>
    <string name="widget_medium_description">Griep, RS-virus en corona waar u woont.</string>
    <string name="widget_open_app">Open Tidemark om uw niveaus te zien</string>
</resources>
