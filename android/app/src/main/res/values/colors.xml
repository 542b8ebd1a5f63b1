<resources>
    <color name="background">#f4f4f6</color>
    <color name="accent">#0062c7</color>
</resources>
