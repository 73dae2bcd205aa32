import { getDocumentPath, getFileCacheDirectory } from '../../storage/files';
import type { AppServices } from '../AppServices';

export const WAVEFORM_INTERVAL_MS = 25;

/** A prime, so that the inspected samples alternate between the channels. */
const SAMPLE_STRIDE = 31;

async function measurePeaks(
  { fileSystem, videoCodec }: AppServices,
  sourceUri: string,
  durationMs: number,
): Promise<Float32Array<ArrayBuffer>> {
  const peaks = new Float32Array(Math.ceil(durationMs / WAVEFORM_INTERVAL_MS));
  const decoder = await videoCodec.openAudioDecoder(getDocumentPath(fileSystem, sourceUri), 0);
  try {
    for (let chunk = await decoder.readChunk(); chunk; chunk = await decoder.readChunk()) {
      const samples = new Float32Array(chunk.samples);
      const sampleMs = 1000 / (chunk.sampleRate * chunk.channelCount);
      for (let index = 0; index < samples.length; index += SAMPLE_STRIDE) {
        const peakIndex = Math.floor((chunk.timeMs + index * sampleMs) / WAVEFORM_INTERVAL_MS);
        peaks[peakIndex] = Math.max(peaks[peakIndex], Math.abs(samples[index]));
      }
    }
  } finally {
    decoder.close();
  }
  return peaks;
}

/** Returns the peak level of each `WAVEFORM_INTERVAL_MS` of an audio file, measuring it only the first time. */
export async function loadWaveform(
  services: AppServices,
  sourceUri: string,
  durationMs: number,
): Promise<Float32Array> {
  const { fileSystem } = services;
  const directory = getFileCacheDirectory(fileSystem, sourceUri);
  const path = `${directory}/waveform`;
  if (await fileSystem.hasPath(path)) return new Float32Array(await fileSystem.readBytes(path));
  const peaks = await measurePeaks(services, sourceUri, durationMs);
  await fileSystem.createDirectory(directory);
  await fileSystem.writeBytes(path, peaks.buffer);
  return peaks;
}
