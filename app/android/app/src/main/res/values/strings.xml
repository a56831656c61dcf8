<resources>
    <string name="app_name">Train Timetable Route</string>
</resources>
