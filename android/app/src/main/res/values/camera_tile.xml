<resources>
    <string name="camera_tile_label">Film camera</string>
</resources>
