<resources>
    <color name="accent">#D42A53</color>
    <color name="header">#7E1631</color>
</resources>
