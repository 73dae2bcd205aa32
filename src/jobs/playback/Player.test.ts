import { importTestClip, openTestServices } from '../../../test/fakes/testServices';
import { createVideoComposition } from '../../domain/composition';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { Player } from './Player';

let services, player, shownFrames;

beforeEach(async () => {
  services = await openTestServices();
  const composition = createVideoComposition(await importTestClip(services), NEUTRAL_EDIT_STACK);
  shownFrames = [];
  player = new Player(services, composition, {
    onScene: ({ timeMs }) => shownFrames.push({ index: Math.round(timeMs * 0.03), delayMs: Date.now() - timeMs }),
    onPlayingChange() {},
    onError(error) {
      throw error;
    },
  });
  jest.useFakeTimers({ now: 0 });
});

afterEach(() => jest.useRealTimers());

function delayDecoding(durationMs) {
  const { openFrameReader } = services.videoCodec;
  services.videoCodec.openFrameReader = async () => ({
    ...(await openFrameReader()),
    decodeFrameAt: () => new Promise((resolve) => setTimeout(resolve, durationMs)),
  });
}

test('looping shows every frame of the range in order and starts again', async () => {
  player.setPlaybackRange({ inMs: 100, outMs: 200 }, true);
  player.play();
  await jest.advanceTimersByTimeAsync(190);
  expect(shownFrames.map(({ index }) => index)).toEqual([3, 4, 5, 3, 4, 5]);
});

test('a slow decoder drops frames and does not drift from the sound', async () => {
  delayDecoding(100);
  player.play();
  await jest.advanceTimersByTimeAsync(1800);
  expect(shownFrames.at(-1).index).toBeGreaterThan(2 * shownFrames.length);
  expect(shownFrames.at(-1).delayMs - shownFrames[1].delayMs).toBeLessThan(1000 / 30);
});

test('a burst of seeks decodes only the latest', async () => {
  for (const timeMs of [100, 500, 900]) player.scrubTo(timeMs);
  await jest.advanceTimersByTimeAsync(10);
  expect(shownFrames.map(({ index }) => index)).toEqual([27]);
});

test('closing during playback releases every decoder', async () => {
  player.play();
  await jest.advanceTimersByTimeAsync(300);
  player.close();
  await jest.advanceTimersByTimeAsync(10);
  expect([...services.videoCodec.openHandles]).toEqual([]);
});
