<resources>
    <bool name="is_light_theme">true</bool>
</resources>
