<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="144"
  android:viewportHeight="144">
  <group android:translateX="24" android:translateY="24">
    <path android:pathData="M66,31 A25,25 0 0 0 45,23.5" android:strokeColor="#A78BFA" android:strokeLineCap="round" android:strokeWidth="13" />
    <path android:pathData="M29.5,32 A25,25 0 0 0 29.5,64" android:strokeColor="#38BDF8" android:strokeLineCap="round" android:strokeWidth="13" />
    <path android:pathData="M45,72.5 A25,25 0 0 0 66,65" android:strokeColor="#34D399" android:strokeLineCap="round" android:strokeWidth="13" />
    <path android:pathData="M43,48 a7,7 0 1 0 14,0 a7,7 0 1 0 -14,0 Z" android:fillColor="#FBBF24" />
  </group>
</vector>
