import type { Microphone } from '../../src/services/Microphone';
import { toPickedFile } from './fileTransfer';

const METER_INTERVAL_MS = 50;

export function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export const browserMicrophone: Microphone = {
  async requestPermission() {
    const [result] = await Promise.allSettled([navigator.mediaDevices.getUserMedia({ audio: true }).then(closeStream)]);
    return result.status === 'fulfilled';
  },
  async startRecording(onSamples) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: { echoCancellation: false } });
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    const samples = new Float32Array(analyser.fftSize);
    const interval = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      onSamples(samples);
    }, METER_INTERVAL_MS);
    const recorder = new MediaRecorder(stream);
    const recorded = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();
    return {
      async stop() {
        clearInterval(interval);
        recorder.stop();
        closeStream(stream);
        await context.close();
        return toPickedFile(new File([(await recorded).data], 'voiceover.webm'));
      },
    };
  },
};
