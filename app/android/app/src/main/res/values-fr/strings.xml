<!-- Machine-written translation. -->
<resources>
    <string name="widget_small_name">Niveau le plus élevé</string>
    <string name="widget_small_description">Le plus élevé de vos niveaux de grippe, de VRS et de COVID.</string>
    <string name="widget_medium_name">Les trois niveaux</string>
    <string name="widget_medium_description">Grippe, VRS et COVID là où vous vivez.</string>
    <string name="widget_open_app">Ouvrez Tidemark pour voir vos niveaux</string>
</resources>
