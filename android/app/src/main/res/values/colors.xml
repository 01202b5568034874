<resources>
    <color name="accent">#FFCC00</color>
    <color name="accent_text">#7A6200</color>
    <color name="background">#FFFFFF</color>
</resources>
