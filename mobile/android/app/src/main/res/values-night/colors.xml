<resources>
    <color name="accent">#4db6ff</color>
    <color name="page">#0f0f0f</color>
</resources>
