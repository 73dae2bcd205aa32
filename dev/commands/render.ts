import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import * as v from 'valibot';
import { getErrorMessage } from '../../src/domain/userError';
import { getChromiumOptions } from '../chromium';
import { startPreviewServer } from '../preview/startPreviewServer';
import { openRenderer } from '../render/openRenderer';
import { runMain } from './runMain';

const jobListSchema = v.array(v.record(v.string(), v.unknown()), 'The jobs file must contain a JSON array');

runMain(async () => {
  const jobsPath = process.argv.at(2);
  if (!jobsPath) throw new Error('Usage: npm run render -- JOBS.json');
  const jobs = v.parse(jobListSchema, JSON.parse(new TextDecoder().decode(await readFile(jobsPath))));

  const browser = await chromium.launch(getChromiumOptions());
  const renderJob = await openRenderer(browser, await startPreviewServer(0));
  let exitStatus = 0;
  for (const [index, job] of jobs.entries()) {
    try {
      await renderJob(job);
      console.log(`Wrote ${String(job.outputPath)}`);
    } catch (error) {
      console.error(`Job ${index + 1} (${String(job.inputPath)}): ${getErrorMessage(error)}`);
      exitStatus = 1;
    }
  }
  await browser.close();
  return exitStatus;
});
