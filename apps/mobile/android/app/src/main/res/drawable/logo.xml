<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="96dp"
  android:height="96dp"
  android:viewportWidth="96"
  android:viewportHeight="96">
  <path android:pathData="M24,0 H72 A24,24 0 0 1 96,24 V72 A24,24 0 0 1 72,96 H24 A24,24 0 0 1 0,72 V24 A24,24 0 0 1 24,0 Z" android:fillColor="@color/icon_background" />
  <path android:pathData="M66,31 A25,25 0 0 0 45,23.5" android:strokeColor="#A78BFA" android:strokeLineCap="round" android:strokeWidth="13" />
  <path android:pathData="M29.5,32 A25,25 0 0 0 29.5,64" android:strokeColor="#38BDF8" android:strokeLineCap="round" android:strokeWidth="13" />
  <path android:pathData="M45,72.5 A25,25 0 0 0 66,65" android:strokeColor="#34D399" android:strokeLineCap="round" android:strokeWidth="13" />
  <path android:pathData="M43,48 a7,7 0 1 0 14,0 a7,7 0 1 0 -14,0 Z" android:fillColor="#FBBF24" />
</vector>
