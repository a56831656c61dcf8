<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-24" android:translateY="-25">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M45 29h18a11 11 0 0 1 11 11v23a8 8 0 0 1-8 8H42a8 8 0 0 1-8-8V40a11 11 0 0 1 11-11zM42 73h6l-5 8h-6zM60 73h6l5 8h-6zM42 38h24a3 3 0 0 1 3 3v9a3 3 0 0 1-3 3H42a3 3 0 0 1-3-3v-9a3 3 0 0 1 3-3zM49 32.5h10v2.5H49zM43 58.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7zM65 58.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7z" />
    </group>
</vector>
