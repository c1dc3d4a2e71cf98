<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="72"
  android:viewportHeight="72">
  <group android:translateX="-9" android:translateY="-12">
    <path android:pathData="M66,31 A25,25 0 0 0 45,23.5" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="13" />
    <path android:pathData="M29.5,32 A25,25 0 0 0 29.5,64" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="13" />
    <path android:pathData="M45,72.5 A25,25 0 0 0 66,65" android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="13" />
    <path android:pathData="M43,48 a7,7 0 1 0 14,0 a7,7 0 1 0 -14,0 Z" android:fillColor="#FFFFFF" />
  </group>
</vector>
