<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#000000"
        android:pathData="M54,44.8L62.75,51.16L59.41,61.44L48.59,61.44L45.25,51.16ZM54,35L46.4,29.14A26,26 0 0 1 61.6,29.14ZM72.07,48.13L75.3,39.09A26,26 0 0 1 80,53.55ZM65.17,69.37L74.76,69.65A26,26 0 0 1 62.46,78.58ZM42.83,69.37L45.54,78.58A26,26 0 0 1 33.24,69.65ZM35.93,48.13L28,53.55A26,26 0 0 1 32.7,39.09Z"
        android:strokeColor="#000000"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
    <path
        android:pathData="M54,28a26,26 0 1 0 0,52a26,26 0 1 0 0,-52M54,44.8L54,35M62.75,51.16L72.07,48.13M59.41,61.44L65.17,69.37M48.59,61.44L42.83,69.37M45.25,51.16L35.93,48.13"
        android:strokeColor="#000000"
        android:strokeWidth="3" />
</vector>
