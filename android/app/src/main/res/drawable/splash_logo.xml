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
            android:fillColor="#FFFFFF"
            android:pathData="M24 11H40V13H24ZM24 19H40C40.5 25 43 30 47 33.5L32 54L17 33.5C21 30 23.5 25 24 19Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
        <path
            android:fillColor="#3E5DE7"
            android:pathData="M28.5 27.5L37 32.5L28.5 37.5ZM32 35V56"
            android:strokeColor="#3E5DE7"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
