import { DEFAULT_CAMERA_SETTINGS } from '../../src/domain/camera/cameraSettings';
import { parseEditStack } from '../../src/domain/editStack/editStack';
import { NO_RENDER_RESOURCES } from '../../src/render/frame';
import { createRasterImage } from '../../src/render/image';
import { renderViewfinder } from '../../src/render/viewfinder/renderViewfinder';

/** Returns an upright camera frame of 8-bit RGB `colors`, in rows of `width`. */
export function createCameraFrame(colors, width = colors.length) {
  const pixels = Uint8Array.from(colors.flatMap((color) => [...color, 255])).buffer;
  const image = createRasterImage(pixels, { width, height: colors.length / width }, 'rgba8');
  return { image, index: 0, rotationDegrees: 0, isMirrored: false };
}

/** Both arguments may be partial. */
export function createViewfinderState(monitoring = {}, editStack = {}) {
  return {
    monitoring: { ...DEFAULT_CAMERA_SETTINGS.monitoring, ...monitoring },
    editStack: parseEditStack(editStack),
    resources: NO_RENDER_RESOURCES,
    encoding: null,
  };
}

export function readViewfinder(frame, state) {
  const pixels = renderViewfinder(frame, state).readPixels();
  return Array.from({ length: pixels.length / 4 }, (_value, index) => [...pixels.subarray(index * 4, index * 4 + 3)]);
}
