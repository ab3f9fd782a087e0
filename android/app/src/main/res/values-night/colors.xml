<resources>
    <color name="accent">#FFB454</color>
</resources>
