<!-- The default accent's light colors in src/constants/palette.ts. -->
<resources>
    <color name="page">#F6F9F7</color>
    <color name="card">#FFFFFF</color>
    <color name="action">#047857</color>
</resources>
