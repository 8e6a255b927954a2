<!--
  Notifee looks these resources up by name, which the resource shrinker cannot see.
  The JavaScript bundler generates keep.xml, so this file needs a different name.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification,@raw/bell,@raw/chirp,@raw/purr" />
