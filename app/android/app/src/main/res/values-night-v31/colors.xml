<!-- Before Android 12 a colour set from code cannot follow dark mode, so the widget stays light. -->
<resources>
    <color name="widget_background">#1E293B</color>
    <color name="widget_text">#F8FAFC</color>
    <color name="widget_muted_text">#CBD5E1</color>
    <color name="widget_primary">#60A5FA</color>

    <color name="low_headline">#34D399</color>
    <color name="moderate_headline">#FACC15</color>
    <color name="high_headline">#FB923C</color>
    <color name="very_high_headline">#F87171</color>
    <color name="no_data_headline">#94A3B8</color>
    <color name="no_data_fill">#475569</color>
    <color name="no_data_text">#F8FAFC</color>
</resources>
