import { expect } from '@playwright/test';
import { openEntryPage } from '../../dev/preview/openEntryPage';
import { getMeanCiede2000, readImage } from '../support/images';
import { test } from '../support/rendererTest';
import { getCorpusPath, listCorpusFiles, runProgram } from './corpus';

function probeVideoStream(path) {
  const [stream] = JSON.parse(
    runProgram('ffprobe', ['-of', 'json', '-select_streams', 'v:0', '-show_streams', path]),
  ).streams;
  return { ...stream, rotation: stream.side_data_list?.find((data) => 'rotation' in data)?.rotation ?? 0 };
}

/** Chromium has no software HEVC decoder, so such a clip becomes 10-bit H.264 with the same tags and rotation. */
function getDecodableClip(fileName, testInfo) {
  const path = getCorpusPath(`video/${fileName}`);
  const stream = probeVideoStream(path);
  if (stream.codec_name !== 'hevc') return path;
  const outputPath = testInfo.outputPath('transcoded.mp4');
  const options = `-t 0.5 -fps_mode passthrough -vf scale=out_range=${stream.color_range} -pix_fmt yuv420p10le -preset ultrafast -crf 12`;
  runProgram('ffmpeg', ['-noautorotate', '-i', path, ...options.split(' '), outputPath]);
  return outputPath;
}

async function openClipPage(browser, baseURL, path) {
  const page = await openEntryPage(browser, baseURL, 'test/corpus/video.page', 'renderFramePair');
  await page.locator('#input').setInputFiles(path);
  return { page, project: await page.evaluate(() => globalThis.importClip()) };
}

/** Returns the first frame as ffmpeg shows it, reduced to 16×16 green values with zero mean and unit length. */
function readFramePattern(path) {
  const framePath = test.info().outputPath('frame.ppm');
  runProgram('ffmpeg', ['-y', '-i', path, '-frames:v', '1', '-pix_fmt', 'rgb24', framePath]);
  const codes = [
    ...runProgram('convert', [framePath, ...'-scale 16x16! -channel G -separate -depth 8 gray:-'.split(' ')]),
  ];
  const mean = codes.reduce((sum, code) => sum + code) / codes.length;
  const offsets = codes.map((code) => code - mean);
  return offsets.map((offset) => offset / Math.hypot(...offsets));
}

for (const fileName of listCorpusFiles('video')) {
  test(`${fileName} is probed as ffprobe reads it`, async ({ browser, baseURL }, testInfo) => {
    const path = getDecodableClip(fileName, testInfo);
    const stream = probeVideoStream(getCorpusPath(`video/${fileName}`));
    const { page, project } = await openClipPage(browser, baseURL, path);
    await page.close();
    const [width, height] = stream.rotation % 180 === 0 ? [stream.width, stream.height] : [stream.height, stream.width];
    expect(project).toMatchObject({
      width,
      height,
      sourceEncoding: stream.color_transfer === 'arib-std-b67' ? 'bt2100_hlg' : null,
      signalRange: stream.color_range === 'pc' ? 'full' : 'limited',
      video: { rotationDegrees: (360 - stream.rotation) % 360 },
    });
    const { start_time: startSeconds, duration } = probeVideoStream(path);
    expect(Math.abs(project.durationMs - (Number(startSeconds) + Number(duration)) * 1000)).toBeLessThan(35);
  });

  test(`${fileName} exports upright`, async ({ renderFile }, testInfo) => {
    const outputPath = await renderFile(
      { inputPath: getDecodableClip(fileName, testInfo), tier: 'free', editStack: { trim: { outMs: 70 } } },
      'mp4',
    );
    const expectedPattern = readFramePattern(getCorpusPath(`video/${fileName}`));
    const correlation = readFramePattern(outputPath).reduce(
      (sum, value, index) => sum + value * expectedPattern[index],
      0,
    );
    expect(correlation).toBeGreaterThan(0.95);
  });
}

test('a graded proxy frame of an HLG clip is within mean CIEDE2000 2 of the source frame', async ({
  browser,
  baseURL,
}, testInfo) => {
  const { page, project } = await openClipPage(
    browser,
    baseURL,
    getDecodableClip('iphone12_hlg_portrait_vfr.mov', testInfo),
  );
  const frames = await page.evaluate((source) => globalThis.renderFramePair(source), project);
  await page.close();
  const [sourceFrame, proxyFrame] = await Promise.all(frames.map((frame) => readImage(Buffer.from(frame, 'base64'))));
  expect(getMeanCiede2000(sourceFrame, proxyFrame)).toBeLessThan(2);
});

test('the sound of a trimmed export is within one frame of its picture', async ({ renderFile }) => {
  const outputPath = await renderFile(
    { inputPath: 'test/fixtures/video/counter.mp4', editStack: { trim: { inMs: 700, outMs: 1300 } } },
    'mp4',
  );
  const codes = runProgram('ffmpeg', ['-i', outputPath, ...'-ac 1 -ar 8000 -f u8 -'.split(' ')]);
  const beepTimeMs = codes.findIndex((code) => code > 160) / 8;
  expect(Math.abs(beepTimeMs - 300)).toBeLessThan(1000 / 30);
});
