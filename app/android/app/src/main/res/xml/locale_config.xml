<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="de" />
    <locale android:name="fr" />
    <locale android:name="es" />
    <locale android:name="it" />
    <locale android:name="pt" />
    <locale android:name="nl" />
    <locale android:name="pl" />
    <locale android:name="sv" />
    <locale android:name="ja" />
    <locale android:name="zh-Hant" />
</locale-config>
