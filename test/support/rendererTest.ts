import { test as baseTest } from '@playwright/test';
import { openRenderer } from '../../dev/render/openRenderer';

/** Adds `renderFile(job, extension)`, which runs a job of the render command and resolves with the output path. */
export const test = baseTest.extend({
  renderer: [
    async ({ browser }, provideFixture, workerInfo) =>
      provideFixture(await openRenderer(browser, workerInfo.project.use.baseURL)),
    { scope: 'worker' },
  ],
  renderFile: async ({ renderer }, provideFixture, testInfo) => {
    let outputCount = 0;
    await provideFixture(async (job, extension = 'png') => {
      const outputPath = testInfo.outputPath(`output-${outputCount++}.${extension}`);
      await renderer({ ...job, outputPath });
      return outputPath;
    });
  },
});
