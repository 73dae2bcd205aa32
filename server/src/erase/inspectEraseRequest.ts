import { ApiError, MAX_ERASE_EDGE, MIN_ERASE_EDGE, type EraseRequest } from '@color-grading/contract';
import sharp from 'sharp';
import type { EraseFiles } from './Inpainter';

/** The first bytes of PNG and JPEG. No other format reaches a parser. */
const SIGNATURES = ['89504e470d0a1a0a', 'ffd8ff'].map((hex) => Buffer.from(hex, 'hex'));

export function throwUnreadable(fieldName: keyof EraseRequest): never {
  throw new ApiError('eraseRefused', `${fieldName} is not a valid PNG or JPEG image`);
}

/** Reads only the header of an image. */
async function inspectImage(request: EraseRequest, fieldName: keyof EraseRequest) {
  const bytes = Buffer.from(request[fieldName], 'base64');
  if (!SIGNATURES.some((signature) => signature.equals(bytes.subarray(0, signature.length))))
    throwUnreadable(fieldName);
  const { width, height } = await sharp(bytes)
    .metadata()
    .catch(() => throwUnreadable(fieldName));
  if (Math.min(width, height) < MIN_ERASE_EDGE || Math.max(width, height) > MAX_ERASE_EDGE) {
    throw new ApiError(
      'eraseRefused',
      `The edges of ${fieldName} must be ${MIN_ERASE_EDGE} to ${MAX_ERASE_EDGE} px, received ${width}×${height}`,
    );
  }
  return { bytes, width, height };
}

/** Checks the formats and sizes of both images, without decoding them. */
export async function inspectEraseRequest(request: EraseRequest): Promise<EraseFiles> {
  const { bytes, width, height } = await inspectImage(request, 'imageBase64');
  const mask = await inspectImage(request, 'maskBase64');
  if (mask.width !== width || mask.height !== height)
    throw new ApiError('eraseRefused', `maskBase64 must be ${width}×${height}, received ${mask.width}×${mask.height}`);
  return { width, height, imageFile: bytes, maskFile: mask.bytes };
}
