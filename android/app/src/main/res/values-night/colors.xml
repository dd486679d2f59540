<resources>
    <color name="tercet_background">#0F0C17</color>
    <color name="tercet_primary">#B39DFF</color>
</resources>
