import { mapVector, transformVector, type Matrix3, type Vector3 } from '../../src/domain/color/matrix';
import { REC709_TO_XYZ } from '../../src/domain/color/srgb';
import type { Rect, Size } from '../../src/domain/geometry';
import type { RawReader } from '../../src/services/RawDecoder';
import { readFile } from './fileSystem';
import { importVendorModule } from './importVendorModule';

interface ColorData {
  cam_mul: Vector3;
  pre_mul: Vector3;
  rgb_cam: Matrix3;
}

interface LinearImage extends Size {
  data: Uint16Array;
}

interface LibRaw {
  open(bytes: Uint8Array, settings: object): Promise<void>;
  metadata(isComplete: true): Promise<Size & { color_data: ColorData }>;
  imageData(): Promise<LinearImage>;
  dispose(): void;
}

/** The settings of modules/raw-import/libraw/RawImage.cpp. Only this form of `gamm` gives linear output. */
const SETTINGS = { useCameraWb: true, highlight: 2, outputBps: 16, noAutoBright: true, gamm: [1, 1, 0, 0, 0, 0] };
const D65_KELVIN = 6504;

/** McCamy's approximation (Color Research & Application 17, 1992). */
function estimateKelvin({ cam_mul: asShot, pre_mul: daylight, rgb_cam: toRec709 }: ColorData): number {
  if (asShot[0] <= 0) return D65_KELVIN;
  const response = mapVector(daylight, (multiplier, channel) => multiplier / asShot[channel]);
  const [x, y, z] = transformVector(REC709_TO_XYZ, transformVector(toRec709, response));
  const slope = (x / (x + y + z) - 0.332) / (0.1858 - y / (x + y + z));
  return ((449 * slope + 3525) * slope + 6823.3) * slope + 5520.33;
}

function getMeanValue({ data, width, height }: LinearImage, size: Size, x: number, y: number, channel: number): number {
  const left = Math.floor((x * width) / size.width);
  const right = Math.ceil(((x + 1) * width) / size.width);
  const top = Math.floor((y * height) / size.height);
  const bottom = Math.ceil(((y + 1) * height) / size.height);
  let sum = 0;
  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) sum += data[(row * width + column) * 3 + channel];
  }
  return sum / ((right - left) * (bottom - top));
}

function toHalfFloatRegion(image: LinearImage, scaledSize: Size, region: Rect, scale: number): ArrayBuffer {
  const output = new Float16Array(region.width * region.height * 4).fill(1);
  for (let index = 0; index < region.width * region.height; index++) {
    const x = region.x + (index % region.width);
    const y = region.y + Math.floor(index / region.width);
    for (let channel = 0; channel < 3; channel++) {
      output[index * 4 + channel] = getMeanValue(image, scaledSize, x, y, channel) * scale;
    }
  }
  return output.buffer;
}

export async function openRawReader(path: string): Promise<RawReader> {
  const module = (await importVendorModule('libraw-wasm/dist/index.js')) as { default: new () => LibRaw };
  const file = await readFile(path);
  const libRaw = new module.default();
  let developed: { image: LinearImage; whiteLevel: number; halfSize: boolean } | undefined;

  async function openFile(halfSize: boolean) {
    await libRaw.open(new Uint8Array(await file.arrayBuffer()), { ...SETTINGS, halfSize });
    return libRaw.metadata(true);
  }

  async function developImage(halfSize: boolean) {
    await openFile(halfSize);
    const image = await libRaw.imageData();
    const [red, green, blue] = (await libRaw.metadata(true)).color_data.pre_mul;
    return { image, whiteLevel: 65535 * Math.min(red, green, blue), halfSize };
  }

  const metadata = await openFile(false).catch((error: unknown) => {
    libRaw.dispose();
    throw error;
  });
  return {
    width: metadata.width,
    height: metadata.height,
    asShotKelvin: estimateKelvin(metadata.color_data),
    async decodeRegion(scaledSize, region, gain) {
      const halfSize = scaledSize.width * 2 <= metadata.width;
      if (developed?.halfSize !== halfSize) developed = await developImage(halfSize);
      return toHalfFloatRegion(developed.image, scaledSize, region, gain / developed.whiteLevel);
    },
    close: () => libRaw.dispose(),
  };
}
