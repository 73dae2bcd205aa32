import type { Gallery, GalleryItem } from '../../src/services/Gallery';
import type { PickedFile } from '../../src/services/PickedFile';
import { fetchFile } from './fetchFile';
import { readFile, writeFile } from './fileSystem';

const SAMPLE_URLS = ['/samples/landscape_sunset.jpg', '/bundled/samples/landscape_blue_sky.jpg'];

export function toPickedFile(file: File): PickedFile {
  return { name: file.name, copyTo: (destinationPath) => writeFile(destinationPath, file) };
}

/** Adds a file input to the page, and returns the function that reads its selection. */
export function addFileInput(id: string): () => PickedFile {
  const input = Object.assign(document.createElement('input'), { id, type: 'file' });
  document.body.append(input);
  return () => Array.from(input.files ?? [], toPickedFile)[0];
}

export function pickFiles(): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true, hidden: true });
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], toPickedFile));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

export async function downloadFile(path: string): Promise<void> {
  const file = await readFile(path);
  // The caller can delete the file before the browser has read it, so the download gets a copy.
  const href = URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: file.type }));
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  URL.revokeObjectURL(href);
}

async function fetchGalleryItem(uri: string): Promise<GalleryItem> {
  const file = toPickedFile(await fetchFile(uri));
  return { name: file.name, uri, listFiles: () => Promise.resolve([file]) };
}

/** Returns a gallery that holds the sample photos. Saving to it downloads the file. */
export function createBrowserGallery(): Gallery {
  return {
    requestReadAccess: () => Promise.resolve('granted'),
    async getPage() {
      const items = await Promise.all(SAMPLE_URLS.map(fetchGalleryItem));
      return { items, nextCursor: undefined };
    },
    saveFile: downloadFile,
  };
}
