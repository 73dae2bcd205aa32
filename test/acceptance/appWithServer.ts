import { generateServerAssets } from '../../generators/generateServerAssets';
import { fakePurchaseVerifier } from '../../server/dev/fakePurchaseVerifier';
import { startTestServer } from '../../server/test/testServer';
import { pressControl, test as appTest } from './app';

/** Each test has a real server of its own, with the assets that `test.use({ assetIds })` lists. */
export const test = appTest.extend({
  assetIds: [[], { option: true }],
  server: async ({ assetIds }, provideFixture, testInfo) => {
    const assetsDirectory = testInfo.outputPath('assets');
    await generateServerAssets(assetsDirectory, assetIds);
    const server = await startTestServer({
      variables: { ASSETS_DIRECTORY: assetsDirectory },
      purchaseVerifiers: { apple: fakePurchaseVerifier },
    });
    await provideFixture(server);
    await server.stop();
  },
  appPath: ({ server }, provideFixture) => provideFixture(`/?release&server=${server.url}`),
});

/** Takes the app offline. Its code and bundled files still load, as they do on a phone. */
export function disconnectServer(page, server) {
  return page.route(`${server.url}/**`, (route) => route.abort('internetdisconnected'));
}

export function reconnectServer(page, server) {
  return page.unroute(`${server.url}/**`);
}

/** Enters the latest mailed code into the open code form. */
export async function submitMailedCode(page, server) {
  const field = page.getByLabel('Code', { exact: true });
  await field.waitFor();
  await field.fill(server.mails.at(-1).code);
  await pressControl(page, 'Sign in');
  await page.getByText('Signed in as').waitFor();
}
