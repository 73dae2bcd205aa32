import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { pressControl, test as appTest } from './app';

const CODE_URL = 'https://example.com/presets';
const [WIDTH, HEIGHT] = [640, 360];

/** Returns a Y4M video of the QR code, tilted and slightly blurred as in a handheld shot. */
async function createCodeVideo() {
  const chunks = [Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420\n`)];
  for (const degrees of [-8, -3, 4, 9]) {
    const tilted = await sharp('test/fixtures/camera/qr_web_address.png')
      .rotate(degrees, { background: 'gray' })
      .toBuffer();
    const frame = sharp(tilted).resize(WIDTH, HEIGHT, { fit: 'contain', background: 'gray' }).blur(1);
    chunks.push(
      Buffer.from('FRAME\n'),
      await frame.extractChannel(0).raw().toBuffer(),
      Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
    );
  }
  return Buffer.concat(chunks);
}

const test = appTest.extend({
  launchOptions: async ({ launchOptions }, provideFixture) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'color-grading-webcam-'));
    const videoPath = path.join(directory, 'code.y4m');
    await writeFile(videoPath, await createCodeVideo());
    const webcamArguments = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`];
    await provideFixture({ ...launchOptions, args: [...(launchOptions.args ?? []), ...webcamArguments] });
    await rm(directory, { recursive: true });
  },
});

test('check 11: a QR code with a web address shows a banner that opens the browser', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await context.route(CODE_URL, (route) => route.fulfill({ body: 'Presets' }));
  await pressControl(page, 'Camera');
  const [browserPage] = await Promise.all([context.waitForEvent('page'), pressControl(page, CODE_URL, 'link')]);
  await expect(browserPage).toHaveURL(CODE_URL);
});
