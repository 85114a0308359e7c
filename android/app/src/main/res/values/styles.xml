<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/page</item>
        <!-- The text cursor and selection handles. -->
        <item name="colorAccent">@color/brand</item>
        <!-- The app draws its own fields, without Android's underline and padding. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <!-- Three-button navigation keeps its backing, since content scrolls under it. -->
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">true</item>
        <item name="enforceNavigationBarContrast">true</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/page</item>
        <item name="bootSplashLogo">@drawable/splash_logo</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
