import type { AssetResourceKind, PlatformPhotoLibrary } from '../../modules/raw-import/src/PlatformPhotoLibrary.nitro';
import type { FileSystem } from '../services/FileSystem';
import type { PickedFile } from '../services/PickedFile';
import { toReadablePath } from './fileSystem';

const PHOTO_KIT_SCHEME = 'ph://';

/** Implements `GalleryItem.listFiles` for the item with this `uri` and `name`. */
export type ListGalleryFiles = (uri: string, name: string) => Promise<PickedFile[]>;

/** A RAW asset provides its original files. Any other provides the version that its thumbnail shows. */
export function createPhotoKitFileLister(library: PlatformPhotoLibrary): ListGalleryFiles {
  return async (uri, itemName) => {
    const assetId = uri.slice(PHOTO_KIT_SCHEME.length);
    const toPickedFile = (kind: AssetResourceKind, name: string): PickedFile => ({
      name,
      copyTo: (path) => library.copyResource(assetId, kind, path),
    });
    const resources = await library.listResources(assetId);
    if (!resources.some(({ isRaw }) => isRaw)) {
      return [toPickedFile(resources.some(({ kind }) => kind === 'edited') ? 'edited' : 'original', itemName)];
    }
    return resources
      .filter(({ kind }) => kind !== 'edited')
      .sort((first, second) => Number(first.isRaw) - Number(second.isRaw))
      .map(({ kind, name }) => toPickedFile(kind, name));
  };
}

/** MediaStore lists each file as an item of its own. */
export function createMediaStoreFileLister(fileSystem: FileSystem): ListGalleryFiles {
  return (uri, name) => Promise.resolve([{ name, copyTo: (path) => fileSystem.copyFile(toReadablePath(uri), path) }]);
}
