<resources>
    <string name="camera_tile_label">フィルムカメラ</string>
</resources>
