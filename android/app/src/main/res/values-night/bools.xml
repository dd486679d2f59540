<resources>
    <bool name="is_light_theme">false</bool>
</resources>
