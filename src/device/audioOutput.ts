import { AudioContext } from 'react-native-audio-api';
import { CHANNEL_COUNT, extractChannel, SAMPLE_RATE } from '../domain/audio/audioFormat';
import type { AudioOutput } from '../services/AudioOutput';

export const audioOutput: AudioOutput = {
  async openQueue() {
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    const source = context.createBufferQueueSource();
    source.connect(context.destination);
    await context.resume();
    let isStarted = false;
    return {
      enqueueSamples(samples) {
        const buffer = context.createBuffer(CHANNEL_COUNT, samples.length / CHANNEL_COUNT, SAMPLE_RATE);
        for (let channel = 0; channel < CHANNEL_COUNT; channel++)
          buffer.copyToChannel(extractChannel(samples, channel), channel);
        source.enqueueBuffer(buffer);
        // The library rejects its own default offset.
        if (!isStarted) source.start(context.currentTime, 0);
        isStarted = true;
      },
      getClockTimeMs: () => context.currentTime * 1000,
      close: () => context.close(),
    };
  },
};
