import { ApiError, type ErrorBody } from '@color-grading/contract';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { EraseFiles } from './Inpainter';
import { renderPatch, type ErasePixels } from './renderPatch';

/** An `ApiError` would lose its class and its code on the way to the main thread. */
export type MiganResult = { png: Uint8Array } | ErrorBody;

export interface MiganTask {
  files: EraseFiles;
  /** Its byte is 1 once the client has disconnected. */
  abortFlag: Uint8Array;
  modelPath: string;
  threadCount: number;
}

let cachedSession: InferenceSession | undefined;

/** MI-GAN takes and returns one plane per channel, and its mask is 255 where the image is kept. */
async function runMigan(session: InferenceSession, { width, height, image, mask }: ErasePixels): Promise<Uint8Array> {
  const pixelCount = width * height;
  const planes = new Uint8Array(image.length);
  for (let index = 0; index < pixelCount; index++) {
    for (let channel = 0; channel < 3; channel++) planes[channel * pixelCount + index] = image[index * 3 + channel];
  }
  const keptMask = mask.map((value) => 255 - value);
  const { result } = await session.run({
    image: new Tensor('uint8', planes, [1, 3, height, width]),
    mask: new Tensor('uint8', keptMask, [1, 1, height, width]),
  });
  const resultPlanes = result.data as Uint8Array;
  const patch = new Uint8Array(pixelCount * 4);
  for (let index = 0; index < pixelCount; index++) {
    if (mask[index] === 0) continue;
    for (let channel = 0; channel < 3; channel++)
      patch[index * 4 + channel] = resultPlanes[channel * pixelCount + index];
    patch[index * 4 + 3] = 255;
  }
  return patch;
}

export default async function runTask({ files, abortFlag, modelPath, threadCount }: MiganTask): Promise<MiganResult> {
  if (abortFlag[0] === 1) return { error: { code: 'eraseRefused', message: 'The client closed the connection' } };
  cachedSession ??= await InferenceSession.create(modelPath, { intraOpNumThreads: threadCount, logSeverityLevel: 3 });
  const session = cachedSession;
  try {
    return { png: await renderPatch(files, (pixels) => runMigan(session, pixels)) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { code: error.code, message: error.message } };
  }
}
