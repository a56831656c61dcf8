<resources>
    <color name="page">#0e0e10</color>
</resources>
