import { throwIfAborted, type TaskOptions } from '../../domain/async';
import type { MotionComposition } from '../../domain/composition';
import { getLongEdge } from '../../domain/geometry';
import { UserError } from '../../domain/userError';
import { getFrameCount, getFrameTimeMs } from '../../domain/video/frameRate';
import type { EncoderConfig } from '../../domain/video/videoExport';
import { encodeScene } from '../../render/videoSurface';
import type { MediaWriter } from '../../services/VideoCodec';
import type { AppServices } from '../AppServices';
import { AudioMixer } from '../audio/AudioMixer';
import type { Priority } from '../RenderQueue';
import { SceneReader } from './SceneReader';
import { getOriginalVideoFile } from './videoTrack';

/** AVAssetWriter stops accepting frames unless audio is about a second ahead of them. */
const AUDIO_LEAD_MS = 2000;
const AUDIO_CHUNK_MS = 500;
/** A still may be cropped and zoomed, so it is decoded larger than the output, within the texture limit. */
const STILL_OVERSAMPLING = 2;
const MAX_STILL_EDGE = 4096;

interface VideoRequest extends TaskOptions {
  composition: MotionComposition;
  config: EncoderConfig;
  outputPath: string;
  priority: Priority;
}

async function writeTracks(
  services: AppServices,
  request: VideoRequest,
  writer: MediaWriter,
  reader: SceneReader,
  mixer: AudioMixer,
): Promise<void> {
  const { composition, config, priority, signal } = request;
  const frameCount = getFrameCount(composition.motion.durationMs, config.frameRate);
  const audioDurationMs = config.audioBitRate === undefined ? 0 : getFrameTimeMs(frameCount, config.frameRate);
  let audioTimeMs = 0;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const timeMs = getFrameTimeMs(frameIndex, config.frameRate);
    while (audioTimeMs < Math.min(audioDurationMs, timeMs + AUDIO_LEAD_MS)) {
      audioTimeMs = Math.min(audioDurationMs, audioTimeMs + AUDIO_CHUNK_MS);
      const samples = await mixer.readSamplesUntil(audioTimeMs);
      if (samples.length > 0) await writer.appendAudio(samples.buffer);
      if (audioTimeMs === audioDurationMs) await writer.finishAudio();
    }
    const scene = await reader.readScene(composition, timeMs);
    await writer.waitUntilReady();
    // Each frame is a task of its own, so that more urgent work runs between frames.
    await services.renderQueue.runTask(
      priority,
      () => services.backgroundRuntime.runWorklet(encodeScene, scene, config, writer.appendFrame),
      signal,
    );
    request.onProgress?.((frameIndex + 1) / frameCount);
  }
}

/** Renders a composition from its originals to an MP4 file. */
export async function renderVideo(services: AppServices, request: VideoRequest): Promise<void> {
  const { composition, config } = request;
  if (!(await services.videoCodec.supportsEncoderConfig(config))) {
    throw new UserError('encoderUnsupported', { width: config.width, height: config.height });
  }
  const writer = await services.videoCodec.openMediaWriter(request.outputPath, config);
  const mixer = new AudioMixer(services, composition.audioItems, 0);
  const reader = new SceneReader(services, {
    getVideoFile: (source) => getOriginalVideoFile(services, source),
    stillMaxEdge: Math.min(MAX_STILL_EDGE, STILL_OVERSAMPLING * getLongEdge(config)),
  });
  try {
    await writeTracks(services, request, writer, reader, mixer);
    await writer.finishFile();
  } finally {
    await reader.close();
    mixer.close();
    writer.close();
  }
  throwIfAborted(request.signal);
}
