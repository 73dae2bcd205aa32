import { waitForAbort } from '../../../src/domain/async';
import { writeFile } from '../fileSystem';

const FRAGMENT_INTERVAL_MS = 2000;
/** Chromium starts a fragment at each key frame. */
const RECORDER_OPTIONS = { mimeType: 'video/mp4', videoKeyFrameIntervalDuration: FRAGMENT_INTERVAL_MS };

/** Records until `stopSignal`. As on a phone, the file at `path` holds the finished fragments in the meantime. */
export async function recordTracks(tracks: MediaStreamTrack[], path: string, stopSignal: AbortSignal): Promise<void> {
  const recorder = new MediaRecorder(new MediaStream(tracks), RECORDER_OPTIONS);
  const chunks: Blob[] = [];
  let latestWrite = Promise.resolve();
  recorder.ondataavailable = ({ data }) => {
    chunks.push(data);
    latestWrite = latestWrite.then(() => writeFile(path, new Blob(chunks)));
  };
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  recorder.start(FRAGMENT_INTERVAL_MS);
  await waitForAbort(stopSignal);
  recorder.stop();
  await stopped;
  await latestWrite;
}
