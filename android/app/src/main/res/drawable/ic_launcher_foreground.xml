<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="1" android:scaleY="1" android:translateX="22" android:translateY="22">
        <path
            android:pathData="M11 43C16 42 20 36 22 29C20.5 37 19.5 47 25 47C31.5 47 31 27 37 27C42.5 27 39.5 45 45 45C49 45 49 38 53 38"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="#FFC7C2"
            android:pathData="M24 13.5L28 17.5L24 21.5L20 17.5Z"
            android:strokeColor="#FFC7C2"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
