<resources>
    <string name="app_name">Color Grading</string>
</resources>
