import type { SkImage } from '@shopify/react-native-skia';
import type { CaptureFormat, FlashMode } from '../domain/camera/cameraSettings';
import type { CameraCapabilities, Lens } from '../domain/camera/capabilities';
import type { FrameOrientation } from '../domain/camera/frameOrientation';
import type { Exposure } from '../domain/camera/metering';
import type { CameraEncodingId } from '../domain/color/cameraEncodings';
import type { Point } from '../domain/geometry';

export type CameraPermission = 'camera' | 'microphone';

export interface CameraFrame extends FrameOrientation {
  /** The sensor image, valid until the frame callback returns. */
  image: SkImage;
  /** Increases by 1 with each frame that a callback receives. */
  index: number;
}

/** An omitted value is automatic. The others lie within the session's `dialRanges`. */
export interface SensorControls {
  exposure?: Exposure;
  kelvin?: number;
  focus?: number;
  exposureBias?: number;
}

export interface CameraSessionOptions {
  lensId: string;
  format: CaptureFormat;
  prefersLog: boolean;
  hasAudio: boolean;
  /** Called repeatedly while a QR code is in view of a photo session. */
  onCodeScanned: (text: string) => void;
  /** A call, another app or heat can take the camera away for a while. */
  onInterruptionChange: (isInterrupted: boolean) => void;
  onError: (error: unknown) => void;
}

export interface CameraSession {
  capabilities: CameraCapabilities;
  /** The encoding that the phone selected for recordings, which may not be the preferred one. */
  encoding: CameraEncodingId | null;
  /** Null for SDR frames, which Android delivers whatever it records. */
  frameEncoding: CameraEncodingId | null;
  /** `onFrame` is a worklet, which runs on the camera's own runtime. */
  setFrameCallback(onFrame: (frame: CameraFrame) => void): void;
  /** Returns what automatic exposure has chosen, where the platform reports it. */
  getMeteredExposure(): Exposure | undefined;
  applyControls(controls: SensorControls): Promise<void>;
  setZoom(zoom: number): Promise<void>;
  setTorch(isOn: boolean): Promise<void>;
  /** Meters whatever is automatic at `point`, in fractions of the sensor image. */
  focusAt(point: Point): Promise<void>;
  /** Writes `basePath` with the extension `.jpg`, and in a RAW session also with `.dng`, from one exposure. */
  capturePhoto(basePath: string, flash: FlashMode): Promise<void>;
  /** Records to `basePath` with a movie extension, and resolves once `stopSignal` or the system has ended the file. */
  recordVideo(basePath: string, stopSignal: AbortSignal): Promise<void>;
  close(): Promise<void>;
}

/** The phone's built-in cameras. Only one session may be open at a time. */
export interface Camera {
  hasPermission(permission: CameraPermission): boolean;
  /** Asks if the user has not decided yet. */
  requestPermission(permission: CameraPermission): Promise<void>;
  listLenses(): Promise<Lens[]>;
  openSession(options: CameraSessionOptions): Promise<CameraSession>;
}
