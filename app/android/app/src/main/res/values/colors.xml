<resources>
    <color name="brand">#2563EB</color>
    <color name="page">#F8FAFC</color>

    <color name="widget_background">#FFFFFF</color>
    <color name="widget_text">#0F172A</color>
    <color name="widget_muted_text">#475569</color>
    <color name="widget_primary">#2563EB</color>

    <color name="low_fill">#D1FAE5</color>
    <color name="low_text">#065F46</color>
    <color name="low_headline">#065F46</color>

    <color name="moderate_fill">#FEF08A</color>
    <color name="moderate_text">#713F12</color>
    <color name="moderate_headline">#713F12</color>

    <color name="high_fill">#FED7AA</color>
    <color name="high_text">#7C2D12</color>
    <color name="high_headline">#7C2D12</color>

    <color name="very_high_fill">#991B1B</color>
    <color name="very_high_text">#FFFFFF</color>
    <color name="very_high_headline">#991B1B</color>

    <color name="no_data_fill">#E2E8F0</color>
    <color name="no_data_text">#334155</color>
    <color name="no_data_headline">#334155</color>
</resources>
