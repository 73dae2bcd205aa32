import { createActor, SimulatedClock } from 'xstate';
import { captureMachine } from './captureMachine';

function pressShutter(settings) {
  const clock = new SimulatedClock();
  const camera = { startCapture: jest.fn(() => new Promise(() => {})), stopRecording: jest.fn() };
  const event = { type: 'pressShutter', request: { camera, settings, remainingCaptureCount: 5 } };
  const actor = createActor(captureMachine, { clock }).start();
  actor.send(event);
  function advanceSeconds(count) {
    for (let second = 0; second < count; second++) clock.increment(1000);
  }
  return { actor, camera, event, advanceSeconds };
}

test('the timer delays the capture', () => {
  const { camera, advanceSeconds } = pressShutter({ format: 'jpeg', timerSeconds: 3 });
  advanceSeconds(2);
  expect(camera.startCapture).not.toHaveBeenCalled();
  advanceSeconds(1);
  expect(camera.startCapture).toHaveBeenCalledTimes(1);
});

test('a second press cancels the timer', () => {
  const { actor, camera, event, advanceSeconds } = pressShutter({ format: 'jpeg', timerSeconds: 3 });
  actor.send(event);
  advanceSeconds(5);
  expect(camera.startCapture).not.toHaveBeenCalled();
});

test('a press during an exposure is ignored', () => {
  const { actor, camera, event } = pressShutter({ format: 'jpeg', timerSeconds: 0 });
  actor.send(event);
  expect(camera.startCapture).toHaveBeenCalledTimes(1);
});

test('a second press stops a recording', () => {
  const { actor, camera, event } = pressShutter({ format: 'video', timerSeconds: 0 });
  actor.send(event);
  expect(camera.stopRecording).toHaveBeenCalledTimes(1);
});
