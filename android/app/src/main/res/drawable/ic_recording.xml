<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:scaleX="0.5" android:scaleY="0.5" android:translateX="-4" android:translateY="-4">
        <path
            android:pathData="M11 43C16 42 20 36 22 29C20.5 37 19.5 47 25 47C31.5 47 31 27 37 27C42.5 27 39.5 45 45 45C49 45 49 38 53 38"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24 13.5L28 17.5L24 21.5L20 17.5Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
