<!-- The default accent's dark colors in src/constants/palette.ts. -->
<resources>
    <color name="page">#0B110D</color>
    <color name="card">#16221B</color>
    <color name="action">#34D399</color>
</resources>
