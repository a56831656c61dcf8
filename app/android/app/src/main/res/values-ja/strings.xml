<resources>
    <string name="app_name">乗換・時刻表</string>
</resources>
