<resources>
    <color name="tercet_background">#F8F7FC</color>
    <color name="tercet_primary">#5B2FD6</color>
</resources>
