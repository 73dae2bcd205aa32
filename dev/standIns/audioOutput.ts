import { CHANNEL_COUNT, extractChannel, SAMPLE_RATE } from '../../src/domain/audio/audioFormat';
import type { AudioOutput } from '../../src/services/AudioOutput';

export const browserAudioOutput: AudioOutput = {
  async openQueue() {
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    await context.resume();
    let endTime = 0;
    return {
      enqueueSamples(samples) {
        const buffer = context.createBuffer(CHANNEL_COUNT, samples.length / CHANNEL_COUNT, SAMPLE_RATE);
        for (let channel = 0; channel < CHANNEL_COUNT; channel++)
          buffer.copyToChannel(extractChannel(samples, channel), channel);
        const source = new AudioBufferSourceNode(context, { buffer });
        source.connect(context.destination);
        const startTime = Math.max(endTime, context.currentTime);
        source.start(startTime);
        endTime = startTime + buffer.duration;
      },
      getClockTimeMs: () => context.currentTime * 1000,
      close: () => context.close(),
    };
  },
};
