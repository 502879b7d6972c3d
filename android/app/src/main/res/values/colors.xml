<resources>
    <color name="page">#0d1015</color>
    <color name="accent">#f4b24a</color>
</resources>
