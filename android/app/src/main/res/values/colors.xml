<resources>
    <color name="launcher_background">#3E5DE7</color>
    <color name="splash_background">#FFFFFF</color>
</resources>
