<resources>
    <color name="primary">#6D29D9</color>
    <color name="accent">#6D29D9</color>
    <color name="bootsplash_background">#6d29d9</color>
</resources>
