import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { InpaintingInput } from './Inpainter';

export interface MiganTask extends InpaintingInput {
  modelPath: string;
  threadCount: number;
}

let session: InferenceSession | undefined;

/** MI-GAN takes and returns one plane per channel, and its mask is 255 where the image is kept. */
export default async function runMigan({
  modelPath,
  threadCount,
  width,
  height,
  image,
  mask,
}: MiganTask): Promise<Uint8Array> {
  session ??= await InferenceSession.create(modelPath, { intraOpNumThreads: threadCount, logSeverityLevel: 3 });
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
