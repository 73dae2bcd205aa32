import ExifReader from 'exifreader';
import type { Size } from '../../src/domain/geometry';
import { detectImageContainer, SIGNATURE_BYTE_COUNT } from '../../src/domain/media/imageContainer';
import type { ImageReader } from '../../src/services/ImageCodec';
import { createCanvasContext } from './canvasContext';
import { readFile } from './fileSystem';
import { importVendorModule } from './importVendorModule';

interface HeifImage {
  get_width(): number;
  get_height(): number;
  display(target: ImageData, onDone: (result: ImageData | null) => void): void;
}

interface HeifModule {
  default: () => { HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] } };
}

interface OpenedImage extends Size {
  decodeBitmap(): Promise<ImageBitmap>;
}

async function openHeic(file: File): Promise<OpenedImage> {
  const libheif = ((await importVendorModule('libheif-js/libheif-wasm/libheif-bundle.mjs')) as HeifModule).default();
  const bytes = await file.arrayBuffer();
  const image = new libheif.HeifDecoder().decode(new Uint8Array(bytes)).at(0);
  if (!image) throw new Error('libheif found no image in the file.');
  const size = { width: image.get_width(), height: image.get_height() };
  // libheif ignores color profiles.
  const profileName = ExifReader.load(bytes, { expanded: true }).icc?.['ICC Description']?.description;
  const colorSpace = profileName?.includes('P3') ? 'display-p3' : 'srgb';
  return {
    ...size,
    async decodeBitmap() {
      const pixels = await new Promise<ImageData | null>((resolve) =>
        image.display(new ImageData(size.width, size.height, { colorSpace }), resolve),
      );
      if (!pixels) throw new Error('libheif cannot decode the image.');
      return createImageBitmap(pixels);
    },
  };
}

async function openBrowserImage(file: File): Promise<OpenedImage> {
  const element = new Image();
  await new Promise((resolve, reject) => {
    element.onload = resolve;
    element.onerror = () => reject(new Error('The browser cannot read the image header.'));
    element.src = URL.createObjectURL(file);
  }).finally(() => URL.revokeObjectURL(element.src));
  return { width: element.naturalWidth, height: element.naturalHeight, decodeBitmap: () => createImageBitmap(file) };
}

export async function openReader(path: string): Promise<ImageReader> {
  const file = await readFile(path);
  const container = detectImageContainer(await file.slice(0, SIGNATURE_BYTE_COUNT).arrayBuffer());
  const image = await (container === 'heic' ? openHeic(file) : openBrowserImage(file));
  let bitmap: ImageBitmap | undefined;
  return {
    width: image.width,
    height: image.height,
    async decodeRegion(scaledSize, { x, y, width, height }) {
      bitmap ??= await image.decodeBitmap();
      const context = createCanvasContext({ width, height });
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'medium';
      context.drawImage(bitmap, -x, -y, scaledSize.width, scaledSize.height);
      return context.getImageData(0, 0, width, height).data.buffer;
    },
    close: () => bitmap?.close(),
  };
}
