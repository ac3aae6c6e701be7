<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="1.125" android:scaleY="1.125" android:translateX="18" android:translateY="18">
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
