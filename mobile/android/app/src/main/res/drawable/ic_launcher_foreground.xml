<!-- Scaled to fit the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group
        android:pivotX="512"
        android:pivotY="512"
        android:scaleX="0.68"
        android:scaleY="0.68">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="@string/mark_path" />
    </group>
</vector>
