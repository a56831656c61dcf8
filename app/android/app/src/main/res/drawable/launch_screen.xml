<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:width="108dp" android:height="108dp" android:gravity="center" android:drawable="@mipmap/ic_launcher" />
</layer-list>
