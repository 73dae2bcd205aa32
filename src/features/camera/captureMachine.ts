import { assign, emit, fromPromise, setup } from 'xstate';
import type { CameraSettings } from '../../domain/camera/cameraSettings';
import type { LiveCamera } from '../../jobs/capture/LiveCamera';

const COUNTDOWN_STEP_MS = 1000;

interface CaptureRequest {
  camera: Pick<LiveCamera, 'startCapture' | 'stopRecording'>;
  settings: CameraSettings;
  remainingCaptureCount: number;
}

type CaptureEvent = { type: 'pressShutter'; request: CaptureRequest } | { type: 'interrupt' };

type CaptureOutcome =
  { type: 'captured'; directory: string } | { type: 'failed'; error: unknown } | { type: 'limitReached' };

interface CaptureContext {
  request: CaptureRequest | null;
  countdownSeconds: number;
}

/** Runs one shutter press at a time. It is idle again as soon as the files are written, while they are being saved. */
export const captureMachine = setup({
  types: { context: {} as CaptureContext, events: {} as CaptureEvent, emitted: {} as CaptureOutcome },
  actors: {
    capture: fromPromise<string, CaptureRequest | null>(({ input: request }) => {
      if (!request) throw new Error('The capturing state requires a request');
      return request.camera.startCapture(request.settings);
    }),
  },
}).createMachine({
  context: { request: null, countdownSeconds: 0 },
  initial: 'idle',
  states: {
    idle: {
      on: {
        pressShutter: [
          { guard: ({ event }) => event.request.remainingCaptureCount === 0, actions: emit({ type: 'limitReached' }) },
          {
            target: 'countingDown',
            actions: assign(({ event: { request } }) => ({ request, countdownSeconds: request.settings.timerSeconds })),
          },
        ],
      },
    },
    countingDown: {
      always: [
        {
          guard: ({ context }) => context.countdownSeconds === 0 && context.request?.settings.format === 'video',
          target: 'capturing.recording',
        },
        { guard: ({ context }) => context.countdownSeconds === 0, target: 'capturing.exposing' },
      ],
      after: {
        [COUNTDOWN_STEP_MS]: {
          target: 'countingDown',
          reenter: true,
          actions: assign({ countdownSeconds: ({ context }) => context.countdownSeconds - 1 }),
        },
      },
      on: { pressShutter: 'idle', interrupt: 'idle' },
    },
    capturing: {
      invoke: {
        src: 'capture',
        input: ({ context }) => context.request,
        onDone: { target: 'idle', actions: emit(({ event }) => ({ type: 'captured', directory: event.output })) },
        onError: { target: 'idle', actions: emit(({ event }) => ({ type: 'failed', error: event.error })) },
      },
      initial: 'exposing',
      states: {
        exposing: {},
        recording: { on: { pressShutter: 'finishing', interrupt: 'finishing' } },
        finishing: { entry: ({ context }) => context.request?.camera.stopRecording() },
      },
    },
  },
});
