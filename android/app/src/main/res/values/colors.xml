<resources>
    <color name="background">#F1F2F6</color>
    <color name="accent">#2F5FCC</color>
    <color name="icon_background">#2F5FCC</color>
</resources>
