<resources>
    <color name="brand">#0066cc</color>
    <color name="page">#f8f9fa</color>
</resources>
