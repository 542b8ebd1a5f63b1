<resources>
    <color name="background">#111111</color>
    <color name="accent">#4aa8ff</color>
</resources>
