<!-- Looked up by name in src/services/native/notifier.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:pivotX="512"
        android:pivotY="512"
        android:scaleX="1.35"
        android:scaleY="1.35">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="@string/mark_path" />
    </group>
</vector>
