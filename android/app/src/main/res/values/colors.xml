<resources>
    <color name="background">#F1F2F6</color>
    <color name="accent">#2F5FCC</color>
    <color name="icon_background">#3D6BD9</color>
</resources>
