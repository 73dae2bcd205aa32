import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { encodeAudioFile } from '../../generators/audio/encodeAudioFile';
import { STARTER_CATALOG } from '../../generators/audio/starterCatalog';
import { writeOutputFile } from '../../generators/writeOutputFile';
import { getVideoFixture } from '../support/videoFile';
import { pickFiles, pressControl } from './app';
import { test } from './appWithServer';

const SHUTTER = STARTER_CATALOG.find(({ title }) => title === 'Shutter');

async function runImportCommand(server, directory, entry) {
  await writeOutputFile(`${directory}/sfx/sound.m4a`, new Uint8Array(await encodeAudioFile(entry)));
  return promisify(execFile)('npm', ['run', 'import-music', '--workspace', 'server', '--', directory], {
    env: { ...process.env, ...server.environment },
  });
}

test('a sound that the operator imported is listed with its credit and can be added', async ({
  page,
  server,
}, testInfo) => {
  await runImportCommand(server, testInfo.outputPath('audio'), SHUTTER);
  await pressControl(page, 'Import');
  await pressControl(page, 'New timeline');
  await pressControl(page, 'Add clips');
  await pickFiles(page, 'Files', [getVideoFixture('counter')]);
  await pressControl(page, 'Sounds');
  await expect(page.getByText('Camera · Color Grading · CC0 1.0')).toBeVisible();
  await pressControl(page, 'Add Shutter');
  await expect(page.getByRole('checkbox', { name: /^Sounds,/ })).toHaveText('Shutter');
});

test('the import command names a file without a title', async ({ server }, testInfo) => {
  await expect(
    runImportCommand(server, testInfo.outputPath('audio'), { ...SHUTTER, title: undefined }),
  ).rejects.toThrow(/sound\.m4a[^]*title/);
});
