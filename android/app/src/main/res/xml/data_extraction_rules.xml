<!--
  Android 12 ignores allowBackup for a transfer to a new phone. The copy would hold customer records,
  and tokens without the Keystore key that decrypts them.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
