<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.66" android:scaleY="0.66">
        <path android:fillColor="#FFB454" android:pathData="M16,72 a38,38 0 0 1 76,0 z" />
        <path android:strokeColor="#20254A" android:strokeWidth="3" android:strokeLineCap="round"
            android:pathData="M31.5,63.8 l-5.7,-2.1 M38.9,53.3 l-3.8,-4.6 M48.2,48.7 l-1.5,-5.8 M62.2,49.4 l2.1,-5.6 M70.1,54.2 l4,-4.5 M76.5,63.8 l5.7,-2.1" />
        <path android:strokeColor="#FFF4DF" android:strokeWidth="4.5" android:strokeLineCap="round" android:pathData="M54,72 l2,-47" />
        <path android:fillColor="#FFF4DF" android:pathData="M46.5,72 a7.5,7.5 0 1 1 15,0 a7.5,7.5 0 1 1 -15,0 z" />
    </group>
</vector>
