<resources>
    <color name="background">#0B0E14</color>
    <color name="accent">#3D6BD9</color>
</resources>
