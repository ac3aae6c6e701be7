<resources>
    <color name="splash_background">#141821</color>
</resources>
