import { MUSIC_FILES_PATH, musicSearchEndpoint } from '@color-grading/contract';
import type Router from '@koa/router';
import { addEndpoint } from '../http/addEndpoint';
import { sendFile } from '../http/sendFile';
import type { ServerServices } from '../ServerServices';
import { searchTracks } from './musicRepository';

export function addMusicRoutes(router: Router, { config, database }: ServerServices): void {
  addEndpoint(router, musicSearchEndpoint, { handleRequest: (query) => searchTracks(database, query) });

  // A file is named after its hash, so its content never changes.
  router.get(`${MUSIC_FILES_PATH}/:fileName`, (context) =>
    sendFile(context, encodeURIComponent(context.params.fileName), {
      root: config.MUSIC_DIRECTORY,
      maxAge: '1y',
      immutable: true,
    }),
  );
}
