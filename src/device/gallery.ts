import type { CameraRoll, PhotoIdentifier } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import { UserError } from '../domain/userError';
import type { Gallery, GalleryAccess, GalleryItem } from '../services/Gallery';
import { toFileUri } from './fileSystem';
import type { ListGalleryFiles } from './galleryFiles';

const PAGE_SIZE = 90;

export function createGallery(
  cameraRoll: typeof CameraRoll,
  requestReadAccess: () => Promise<GalleryAccess>,
  listFiles: ListGalleryFiles,
): Gallery {
  function toGalleryItem({ node: { id, type, image } }: PhotoIdentifier): GalleryItem {
    const name = image.filename ?? id;
    return {
      uri: image.uri,
      durationMs: type.startsWith('video') ? image.playableDuration * 1000 : undefined,
      name,
      listFiles: () => listFiles(image.uri, name),
    };
  }

  return {
    requestReadAccess,
    async getPage(cursor) {
      const page = await cameraRoll.getPhotos({
        first: PAGE_SIZE,
        after: cursor,
        assetType: 'All',
        include: ['filename', 'playableDuration'],
      });
      return {
        items: page.edges.map(toGalleryItem),
        nextCursor: page.page_info.has_next_page ? page.page_info.end_cursor : undefined,
      };
    },
    async saveFile(path) {
      // camera-roll reads the saved asset back on iOS, so add-only access is not enough. Android needs no permission.
      if (Platform.OS === 'ios' && (await requestReadAccess()) === 'denied')
        throw new UserError('galleryPermissionDenied');
      await cameraRoll.saveAsset(toFileUri(path));
    },
  };
}
