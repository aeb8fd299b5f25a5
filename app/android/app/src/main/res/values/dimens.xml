<resources>
    <dimen name="widget_corner_radius">20dp</dimen>
</resources>
