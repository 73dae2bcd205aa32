import { createCaptureStack, type CameraSettings } from '../../domain/camera/cameraSettings';
import type { CameraSession } from '../../services/Camera';
import { createCaptureDirectory, listCaptureFiles } from '../../storage/pendingCaptures';
import type { AppServices } from '../AppServices';
import { inspectVideo } from '../video/inspectVideo';

const MS_PER_MINUTE = 60_000;

/** Returns the local time as `YYYYMMDD_HHMMSS`. */
function formatTimestamp(date: Date): string {
  const localTime = new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE);
  return localTime
    .toISOString()
    .replace(/[-:]|\..*/g, '')
    .replace('T', '_');
}

async function hasPlayableMovie(services: AppServices, directory: string): Promise<boolean> {
  const paths = await listCaptureFiles(services.fileSystem, directory);
  const results = await Promise.allSettled(paths.map((path) => inspectVideo(services, path)));
  return results.some(({ status }) => status === 'fulfilled');
}

/**
 * Takes a photo, or records until `stopSignal`, and resolves with the capture's directory. From then on the capture
 * is counted and survives termination. A failed capture is not counted.
 */
export async function recordCapture(
  services: AppServices,
  session: CameraSession,
  { format, flash, grade, savesGradedCopy }: CameraSettings,
  stopSignal: AbortSignal,
): Promise<string> {
  const { encoding } = session;
  const manifest = { editStack: createCaptureStack(grade, encoding), encoding, savesGradedCopy };
  const directory = await createCaptureDirectory(services.fileSystem, manifest);
  const timestamp = formatTimestamp(new Date());
  try {
    if (format === 'video') await session.recordVideo(`${directory}/VID_${timestamp}`, stopSignal);
    else await session.capturePhoto(`${directory}/IMG_${timestamp}`, flash);
  } catch (error) {
    // Both platforms report an interrupted recording as an error, although they finish its file.
    if (!(await hasPlayableMovie(services, directory))) {
      await services.fileSystem.deletePath(directory);
      throw error;
    }
  }
  await services.captureTrial
    .countCapture()
    .catch((error: unknown) => console.warn('The capture count is kept in memory only', error));
  return directory;
}
