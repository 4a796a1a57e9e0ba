<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later: the history moves to a new phone directly, never through the cloud. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <!-- The device ID, whose Keystore key stays on the old phone. -->
        <exclude domain="file" path="datastore" />
        <!-- The camera library's record of the old phone's permission prompts. -->
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
