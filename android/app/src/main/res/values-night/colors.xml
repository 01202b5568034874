<resources>
    <color name="accent_text">#FFCC00</color>
    <color name="background">#000000</color>
</resources>
