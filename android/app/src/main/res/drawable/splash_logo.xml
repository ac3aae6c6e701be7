<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:scaleX="1.5" android:scaleY="1.5" android:translateX="96" android:translateY="96">
        <path
            android:fillColor="#3E5DE7"
            android:pathData="M15,0H49A15,15 0,0 1,64 15V49A15,15 0,0 1,49 64H15A15,15 0,0 1,0 49V15A15,15 0,0 1,15 0Z" />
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
