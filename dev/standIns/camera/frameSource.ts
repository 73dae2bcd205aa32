import type { Lens } from '../../../src/domain/camera/capabilities';
import type { Size } from '../../../src/domain/geometry';
import type { CameraSessionOptions } from '../../../src/services/Camera';
import { fetchFile } from '../fetchFile';

const SAMPLE_PHOTO_SIZE = { width: 720, height: 960 };
const SAMPLE_VIDEO_SIZE = { width: 720, height: 1280 };

/** Each id is the address of the photo that the lens shows. */
export const SAMPLE_LENSES: Lens[] = [
  { id: '/bundled/samples/landscape_blue_sky.jpg', position: 'back', kind: 'wide' },
  { id: '/samples/landscape_sunset.jpg', position: 'front', kind: 'wide' },
];

interface FrameSource {
  image: CanvasImageSource;
  imageSize: Size;
  /** The size of the frames, which `image` covers. */
  frameSize: Size;
  stream: MediaStream;
}

export async function listDeviceIds(kind: MediaDeviceKind): Promise<string[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter((device) => device.kind === kind).map((device) => device.deviceId);
}

export async function openFrameSource({ lensId, format, hasAudio }: CameraSessionOptions): Promise<FrameSource> {
  if (SAMPLE_LENSES.some(({ id }) => id === lensId)) {
    const frameSize = format === 'video' ? SAMPLE_VIDEO_SIZE : SAMPLE_PHOTO_SIZE;
    const image = await createImageBitmap(await fetchFile(lensId), {
      resizeHeight: frameSize.height,
      resizeQuality: 'high',
    });
    return { image, imageSize: image, frameSize, stream: new MediaStream() };
  }
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { deviceId: lensId, width: 1280, height: 720 },
    audio: hasAudio && (await listDeviceIds('audioinput')).length > 0,
  });
  const video = Object.assign(document.createElement('video'), { srcObject: stream, muted: true });
  await video.play();
  const size = { width: video.videoWidth, height: video.videoHeight };
  return { image: video, imageSize: size, frameSize: size, stream };
}
