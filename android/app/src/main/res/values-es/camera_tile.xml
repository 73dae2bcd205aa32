<resources>
    <string name="camera_tile_label">Cámara de película</string>
</resources>
