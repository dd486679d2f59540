<resources>
    <string name="app_name">Tercet</string>
    <string name="alerts_channel_name">Assignments and reminders</string>
    <string name="alerts_channel_description">Work assigned to you, and tickets and tasks that are almost due</string>
</resources>
