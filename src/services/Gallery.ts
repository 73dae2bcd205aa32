import type { PickedFile } from './PickedFile';

export interface GalleryItem extends PickedFile {
  /** Identifies the item, and loads its thumbnail in `<Image>`. */
  uri: string;
  /** Absent for a photo. */
  durationMs?: number;
}

export interface GalleryPage {
  items: GalleryItem[];
  /** Undefined on the last page. */
  nextCursor: string | undefined;
}

/** With `limited` access the gallery lists only the items that the user shared with the app. */
export type GalleryAccess = 'granted' | 'limited' | 'denied';

/** The phone's photo library. */
export interface Gallery {
  requestReadAccess(): Promise<GalleryAccess>;
  /** Returns items from newest to oldest. */
  getPage(cursor: string | undefined): Promise<GalleryPage>;
  /** Adds a copy of the file. Rejects with the `galleryPermissionDenied` error without permission. */
  saveFile(path: string): Promise<void>;
}
