import { spawnSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { openEntryPage } from '../../dev/preview/openEntryPage';
import { STARTER_CATALOG, TARGET_LUFS } from '../../generators/audio/starterCatalog';
import { getMaxDifference } from '../support/images';
import { runProgram } from './corpus';

const CLIP_COUNT = 30;
const SILENT_CLIP_INDEX = 14;
const CLIP_FORMATS = [
  ['24', 44100],
  ['30000/1001', 48000],
  ['25', 32000],
  ['60', 22050],
  ['30', null],
];

/** Writes a clip with a flash, and a beep unless it is silent, at 0.2 s. */
function writeSyncClip(path, [frameRate, sampleRate]) {
  const picture = [
    '-f',
    'lavfi',
    '-i',
    `nullsrc=r=${frameRate}:d=0.55:s=64x36,format=yuv420p,geq='16+219*between(T,0.199,0.3)':128:128`,
  ];
  const sound = ['-f', 'lavfi', '-i', `aevalsrc='between(t,0.2,0.3)*0.5*sin(2*PI*1000*t)':s=${sampleRate}:d=0.55`];
  runProgram('ffmpeg', [...picture, ...(sampleRate ? sound : []), path]);
}

/** Returns the times at which 8-bit `codes` rise above 160 after at least 200 ms below it. */
function findOnsetsMs(codes, codesPerSecond) {
  const timesMs = [...codes.keys()]
    .filter((index) => codes[index] > 160)
    .map((index) => (index * 1000) / codesPerSecond);
  return timesMs.filter((timeMs, index) => index === 0 || timeMs - timesMs[index - 1] > 200);
}

test('across 30 clips of mixed rates, each beep is within one frame of its flash', async ({
  browser,
  baseURL,
}, testInfo) => {
  const page = await openEntryPage(browser, baseURL, 'test/corpus/studio.page', 'exportTimeline');
  const sources = [];
  for (const [index, format] of CLIP_FORMATS.entries()) {
    writeSyncClip(testInfo.outputPath(`${index}.mp4`), format);
    await page.locator('#input').setInputFiles(testInfo.outputPath(`${index}.mp4`));
    sources.push(await page.evaluate(() => globalThis.importClip()));
  }
  const sequence = Array.from({ length: CLIP_COUNT }, (_value, index) =>
    sources.at(index === SILENT_CLIP_INDEX ? -1 : index % 4),
  );
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 150_000 }),
    page.evaluate((clips) => globalThis.exportTimeline(clips), sequence),
  ]);
  const decodeExport = async (options) => runProgram('ffmpeg', ['-i', await download.path(), ...options.split(' ')]);
  const flashesMs = findOnsetsMs(await decodeExport('-s 1x1 -pix_fmt gray -f rawvideo -'), 30);
  const beepsMs = findOnsetsMs(await decodeExport('-ac 1 -ar 8000 -f u8 -'), 8000);
  await page.close();

  expect(flashesMs).toHaveLength(CLIP_COUNT);
  expect(getMaxDifference(beepsMs, flashesMs.toSpliced(SILENT_CLIP_INDEX, 1))).toBeLessThan(1000 / 30);
});

test('ffmpeg measures every starter track within 1 LU of the target loudness', () => {
  const tracks = STARTER_CATALOG.filter(({ kind }) => kind === 'music');
  const levels = tracks.map(({ synthesize }) => {
    const { stderr } = spawnSync('ffmpeg', '-f f32le -ar 48000 -ac 2 -i - -af ebur128 -f null -'.split(' '), {
      input: synthesize(),
    });
    return Number(/Integrated loudness:\s+I:\s+(\S+)/.exec(stderr)[1]);
  });
  expect(getMaxDifference(levels, Array(12).fill(TARGET_LUFS))).toBeLessThan(1);
});
