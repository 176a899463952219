<?xml version="1.0" encoding="utf-8"?>
<!-- Only JavaScript names this drawable. The file is not named keep.xml, which Metro generates. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
