import type { CameraBrowser } from '../../src/services/ExternalCamera';
import type { Gallery } from '../../src/services/Gallery';

/** Returns a camera that is always connected and holds the items of `gallery`. */
export function createSampleCamera(gallery: Gallery): CameraBrowser {
  return {
    kind: 'browser',
    observeCamera(onState) {
      void gallery.getPage(undefined).then(async ({ items }) => {
        const files = await Promise.all(
          items.map(async (item) => ({
            ...(await item.listFiles())[0],
            id: item.uri,
            skipsDuplicate: true,
            loadThumbnailUri: () => Promise.resolve(item.uri),
          })),
        );
        onState({ status: 'ready', cameraName: 'Sample camera', files });
      });
      return () => undefined;
    },
  };
}
