<resources>
    <color name="accent">#C8123F</color>
    <color name="header">#C8123F</color>
    <color name="icon_background">#C8123F</color>
</resources>
