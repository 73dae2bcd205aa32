import type { Browser, Download } from '@playwright/test';
import * as v from 'valibot';
import { openEntryPage } from '../preview/openEntryPage';
import { renderJobSchema } from './renderJob';
import { serveGeneratedAssets } from './serveGeneratedAssets';

/** Returns a function that runs one render job at a time. It rejects with the app's message, and then writes no file. */
export async function openRenderer(browser: Browser, previewUrl: string): Promise<(job: unknown) => Promise<void>> {
  const page = await openEntryPage(browser, previewUrl, 'dev/render/page', 'runRenderJob');
  await serveGeneratedAssets(page);
  let handleDownload: ((download: Download) => void) | undefined;
  page.on('download', (download) => handleDownload?.(download));

  return async (input) => {
    const result = v.safeParse(renderJobSchema, input);
    if (!result.success) throw new Error(`Invalid render job: ${v.summarize(result.issues)}`);
    const job = result.output;
    await page.locator('#input').setInputFiles(job.inputPath);
    await page.locator('#lut').setInputFiles(job.lutPath ?? []);
    const nextDownload = new Promise<Download>((resolve) => (handleDownload = resolve));
    const errorMessage = await page.evaluate((pageJob) => runRenderJob(pageJob), job);
    if (errorMessage !== null) throw new Error(errorMessage);
    const download = await nextDownload;
    await download.saveAs(job.outputPath);
    await download.delete();
  };
}
