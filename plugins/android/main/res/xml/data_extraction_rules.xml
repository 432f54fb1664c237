<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later: no cloud backup, but direct transfer to a new phone. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="database" path="."/>
    <exclude domain="sharedpref" path="."/>
    <exclude domain="external" path="."/>
  </cloud-backup>
  <device-transfer>
    <!-- The SQLite database and the photos. -->
    <include domain="file" path="."/>
    <!-- AsyncStorage, which holds the settings. -->
    <include domain="database" path="."/>
  </device-transfer>
</data-extraction-rules>
