<resources>
    <string name="camera_tile_label">Filmkamera</string>
</resources>
