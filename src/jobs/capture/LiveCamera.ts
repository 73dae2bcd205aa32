import { waitForAbort } from '../../domain/async';
import type { CameraSettings } from '../../domain/camera/cameraSettings';
import { INITIAL_DIALS, limitDials, type Dials } from '../../domain/camera/dials';
import { getExposureGain, resolveExposure, type Exposure } from '../../domain/camera/metering';
import { clamp } from '../../domain/math';
import { ObservableValue } from '../../domain/ObservableValue';
import type { CameraSession, CameraSessionOptions } from '../../services/Camera';
import type { AppServices } from '../AppServices';
import { runWhileAwake } from '../runWhileAwake';
import { recordCapture } from './recordCapture';

/** CameraX rejects each request that a newer one replaces, which is routine during a drag. */
export function logRejectedRequest(error: unknown): void {
  console.info('The camera did not apply a control request', error);
}

/** An open session with its dials, zoom and the capture in progress. */
export class LiveCamera {
  readonly zoom = new ObservableValue(1);
  private dials: Dials = {};
  private lockedExposure: Exposure | undefined;
  private capture: { stopController: AbortController; directory: Promise<string> } | undefined;

  constructor(
    private readonly services: AppServices,
    readonly session: CameraSession,
  ) {}

  getExposure(): Exposure {
    const { iso, exposureSeconds } = this.lockedExposure ?? this.session.getMeteredExposure() ?? INITIAL_DIALS;
    return { iso, exposureSeconds };
  }

  setDials(dials: Dials): void {
    this.dials = limitDials(dials, this.session.capabilities.dialRanges);
    this.applyDials(1);
  }

  /** Drives ISO or shutter from the mean `luminance` of a frame, while exactly one of the two is on Auto. */
  meterExposure(luminance: number): void {
    const { iso, exposureSeconds, exposureBias } = this.dials;
    const gain = getExposureGain(luminance, exposureBias);
    if ((iso === undefined) !== (exposureSeconds === undefined) && gain !== 1) this.applyDials(gain);
  }

  setZoom(zoom: number): void {
    const { min, max } = this.session.capabilities.zoomRange;
    this.zoom.setValue(clamp(zoom, min, max));
    this.session.setZoom(this.zoom.getValue()).catch(logRejectedRequest);
  }

  /** Resolves with the directory of the capture. A video lasts until `stopRecording` or `close`. */
  startCapture(settings: CameraSettings): Promise<string> {
    const stopController = new AbortController();
    const directory = recordCapture(this.services, this.session, settings, stopController.signal);
    this.capture = { stopController, directory };
    return directory;
  }

  stopRecording(): void {
    this.capture?.stopController.abort();
  }

  /** Lets the capture in progress finish its files, then releases the camera. */
  async close(): Promise<void> {
    this.stopRecording();
    await Promise.allSettled([this.capture?.directory]);
    await this.session.close();
  }

  private applyDials(exposureGain: number): void {
    const { dials, session } = this;
    const { kelvin, focus, exposureBias } = dials;
    this.lockedExposure = resolveExposure(dials, session.capabilities.dialRanges, this.getExposure(), exposureGain);
    session.applyControls({ exposure: this.lockedExposure, kelvin, focus, exposureBias }).catch(logRejectedRequest);
  }
}

/** Opens a session once the previous one has closed, passes it to `onOpen`, and closes it when `signal` aborts. */
export function runCameraSession(
  services: AppServices,
  options: CameraSessionOptions,
  onOpen: (camera: LiveCamera) => void,
  signal: AbortSignal,
): Promise<void> {
  async function holdSession() {
    const camera = new LiveCamera(services, await services.camera.openSession(options));
    if (!signal.aborted) onOpen(camera);
    await runWhileAwake(services.screenLock, () => waitForAbort(signal));
    await camera.close();
  }
  return services.cameraQueue.runTask('interactive', holdSession, signal);
}
