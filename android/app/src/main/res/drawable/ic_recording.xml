<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:scaleX="0.4375" android:scaleY="0.4375" android:translateX="-2" android:translateY="-2">
        <!-- The system uses only the alpha channel, so the slit is a hole. -->
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M24 11H40V13H24ZM24 19H40C40.5 25 43 30 47 33.5L32 54L17 33.5C21 30 23.5 25 24 19ZM27.5 25.8L38.9 32.5L33 36V52.6H31V37.2L27.5 39.2Z" />
        <path
            android:pathData="M24 11H40V13H24ZM24 19H40C40.5 25 43 30 47 33.5L32 54L17 33.5C21 30 23.5 25 24 19Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
