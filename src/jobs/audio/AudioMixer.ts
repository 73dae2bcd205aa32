import { CHANNEL_COUNT, toDurationMs, toSampleFrames } from '../../domain/audio/audioFormat';
import { addSamples, getAudioGain } from '../../domain/audio/audioGain';
import { AudioResampler } from '../../domain/audio/AudioResampler';
import { Limiter } from '../../domain/audio/Limiter';
import { getEndMs, type CompositionAudio } from '../../domain/composition';
import { TimeSlice } from '../../domain/TimeSlice';
import type { AudioDecoder } from '../../services/VideoCodec';
import { getDocumentPath } from '../../storage/files';
import type { AppServices } from '../AppServices';

interface OpenItem {
  decoder: AudioDecoder;
  resampler: AudioResampler;
}

/** Mixes a composition's audio from `startMs` on, for playback and export alike. A decoder is open only while it sounds. */
export class AudioMixer {
  private readonly openItems = new Map<CompositionAudio, OpenItem>();
  private readonly voiceItems: CompositionAudio[];
  private readonly limiter = new Limiter();
  /** The composition time of the next sample frame. */
  private positionFrame: number;

  constructor(
    private readonly services: AppServices,
    private readonly items: readonly CompositionAudio[],
    startMs: number,
  ) {
    this.positionFrame = toSampleFrames(startMs);
    this.voiceItems = items.filter(({ track }) => track === 'voice');
  }

  /** Returns the samples from the end of the previous read up to the composition time `endMs`. */
  async readSamplesUntil(endMs: number): Promise<Float32Array<ArrayBuffer>> {
    const startFrame = this.positionFrame;
    const endFrame = Math.max(startFrame, toSampleFrames(endMs));
    const output = new Float32Array((endFrame - startFrame) * CHANNEL_COUNT);
    const slice = new TimeSlice();
    for (const item of this.items) {
      const itemEndFrame = toSampleFrames(getEndMs(item));
      const firstFrame = Math.max(startFrame, toSampleFrames(item.startMs));
      const frameCount = Math.min(endFrame, itemEndFrame) - firstFrame;
      if (frameCount <= 0) continue;
      const { resampler } = this.openItems.get(item) ?? (await this.openItem(item, firstFrame));
      const samples = await resampler.readSamples(frameCount);
      if (slice.hasExpired()) await slice.waitForNext();
      const getGain = (offsetMs: number) => getAudioGain(item, this.voiceItems, toDurationMs(firstFrame) + offsetMs);
      addSamples(output.subarray((firstFrame - startFrame) * CHANNEL_COUNT), samples, getGain);
      if (itemEndFrame <= endFrame) this.closeItem(item);
    }
    this.positionFrame = endFrame;
    this.limiter.limitSamples(output);
    return output;
  }

  close(): void {
    for (const item of this.openItems.keys()) this.closeItem(item);
  }

  private async openItem(item: CompositionAudio, firstFrame: number): Promise<OpenItem> {
    const { fileSystem, videoCodec } = this.services;
    const sourceTimeMs = Math.max(0, item.inMs + toDurationMs(firstFrame) - item.startMs);
    const decoder = await videoCodec.openAudioDecoder(getDocumentPath(fileSystem, item.sourceUri), sourceTimeMs);
    const openItem = { decoder, resampler: new AudioResampler(() => decoder.readChunk(), sourceTimeMs) };
    this.openItems.set(item, openItem);
    return openItem;
  }

  private closeItem(item: CompositionAudio): void {
    this.openItems.get(item)?.decoder.close();
    this.openItems.delete(item);
  }
}
