<resources>
    <color name="night">#20254A</color>
    <color name="accent">#8A4B00</color>
</resources>
