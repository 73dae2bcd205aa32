import type { PickedFile } from './PickedFile';

export interface GalleryItem {
  name: string;
  /** Identifies the item, and loads its thumbnail in `<Image>`. */
  uri: string;
  /** Absent for a photo. */
  durationMs?: number;
  /** Returns one file, or the JPEG and then the RAW of an item that holds both. */
  listFiles(): Promise<PickedFile[]>;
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
