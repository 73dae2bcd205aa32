import type { Page } from '@playwright/test';
import { listAllAssets } from '../../generators/assetGenerators';

/** Makes the assets that the app would download readable as bundled files, rendering each one on request. */
export async function serveGeneratedAssets(page: Page): Promise<void> {
  const definitions = listAllAssets().filter(({ asset }) => !asset.isBundled);
  await page.route('**/bundled/**', async (route, request) => {
    const definition = definitions.find(({ asset }) => request.url().endsWith(`/bundled/${asset.path}`));
    if (definition) await route.fulfill({ body: Buffer.from(await definition.renderFile()) });
    else await route.continue();
  });
}
