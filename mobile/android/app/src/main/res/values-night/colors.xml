<resources>
    <color name="accent">#A78BFA</color>
</resources>
