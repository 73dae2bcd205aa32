import { ApiError } from '@color-grading/contract';
import sharp from 'sharp';
import type { EraseFiles } from './Inpainter';
import { throwUnreadable } from './inspectEraseRequest';

export interface ErasePixels {
  width: number;
  height: number;
  /** 8-bit RGB. */
  image: Uint8Array;
  /** One byte per pixel: 255 to fill in, and 0 to keep. */
  mask: Uint8Array;
}

async function decodeFiles({ width, height, imageFile, maskFile }: EraseFiles): Promise<ErasePixels> {
  const mask = await sharp(maskFile)
    .flatten()
    .threshold()
    .toColorspace('b-w')
    .raw()
    .toBuffer()
    .catch(() => throwUnreadable('maskBase64'));
  if (!mask.includes(255) || !mask.includes(0))
    throw new ApiError('eraseRefused', 'maskBase64 must cover a part of the image, but not all of it');
  const image = await sharp(imageFile)
    .toColorspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer()
    .catch(() => throwUnreadable('imageBase64'));
  return { width, height, image, mask };
}

/** Decodes `files`, and encodes as a PNG the 8-bit RGBA pixels that `fillMask` returns for them. */
export async function renderPatch(
  files: EraseFiles,
  fillMask: (pixels: ErasePixels) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const patch = await fillMask(await decodeFiles(files));
  return sharp(patch, { raw: { width: files.width, height: files.height, channels: 4 } })
    .png()
    .toBuffer();
}
