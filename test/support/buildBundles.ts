import { buildEntryBundle } from '../../dev/preview/openEntryPage';

/** Builds the bundles before the first test, so that a cold Metro cache does not count against its timeout. */
export default async function buildBundles(config) {
  for (const entry of ['dev/preview/main', 'dev/render/page']) await buildEntryBundle(config.webServer.url, entry);
}
