import { ASSETS_PREFIX, manifestEndpoint, MANIFEST_FILE_NAME } from '@color-grading/contract';
import type Router from '@koa/router';
import { sendFile } from '../http/sendFile';
import type { ServerServices } from '../ServerServices';

export function addAssetRoutes(router: Router, { config }: ServerServices): void {
  const root = config.ASSETS_DIRECTORY;

  router.get(manifestEndpoint.path, (context) => sendFile(context, MANIFEST_FILE_NAME, { root, maxAge: 0 }));

  router.get(`/${ASSETS_PREFIX}/*path`, (context) => {
    // The app adds the file's hash to the query, so changed content has a new address.
    const caching = 'sha256' in context.query ? { maxAge: '1y', immutable: true } : { maxAge: '1h' };
    return sendFile(context, context.path.slice(`/${ASSETS_PREFIX}/`.length), { root, ...caching });
  });
}
