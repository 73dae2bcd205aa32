import { AudioManager, AudioRecorder, FileFormat } from 'react-native-audio-api';
import { SAMPLE_RATE, toSampleFrames } from '../domain/audio/audioFormat';
import type { FileSystem } from '../services/FileSystem';
import type { Microphone } from '../services/Microphone';
import { toReadablePath } from './fileSystem';

const METER_INTERVAL_MS = 50;

function restorePlaybackSession(): void {
  AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default', iosOptions: [] });
}

export function createMicrophone(fileSystem: FileSystem): Microphone {
  return {
    // Android reports a permanent denial as Undetermined, so anything but Granted is a denial.
    requestPermission: async () => (await AudioManager.requestRecordingPermissions()) === 'Granted',
    async startRecording(onSamples) {
      const recorder = new AudioRecorder();
      const output = recorder.enableFileOutput({ format: FileFormat.M4A, channelCount: 1 });
      if (output.status === 'error') throw new Error(output.message);
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playAndRecord',
        iosMode: 'default',
        iosOptions: ['defaultToSpeaker'],
      });
      const meterOptions = {
        sampleRate: SAMPLE_RATE,
        bufferLength: toSampleFrames(METER_INTERVAL_MS),
        channelCount: 1,
      };
      recorder.onAudioReady(meterOptions, ({ buffer }) => onSamples(buffer.getChannelData(0)));
      const start = await recorder.start();
      if (start.status === 'error') {
        restorePlaybackSession();
        throw new Error(start.message);
      }
      return {
        async stop() {
          const result = await recorder.stop();
          recorder.clearOnAudioReady();
          restorePlaybackSession();
          if (result.status === 'error') throw new Error(result.message);
          return {
            name: 'voiceover.m4a',
            copyTo: (path) => fileSystem.moveFile(toReadablePath(result.paths[0]), path),
          };
        },
      };
    },
  };
}
