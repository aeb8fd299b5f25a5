<!-- Machine-written translation. -->
<resources>
    <string name="widget_small_name">最も高いレベル</string>
    <string name="widget_small_description">インフルエンザ、RSウイルス、新型コロナのうち最も高いレベル。</string>
    <string name="widget_medium_name">3つのレベル</string>
    <string name="widget_medium_description">お住まいの地域のインフルエンザ、RSウイルス、新型コロナ。</string>
    <string name="widget_open_app">Tidemarkを開いてレベルを確認</string>
</resources>
