<resources>
    <color name="brand">#6200ee</color>
    <color name="accent">#0062cb</color>
    <color name="page">#f8f8f8</color>
</resources>
