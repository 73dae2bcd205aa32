<resources>
    <color name="background">#141414</color>
    <color name="accent">#6EE7A0</color>
</resources>
