import { strToU8 } from 'fflate';
import { NEUTRAL_EDIT_STACK, type EditStack } from '../editStack/editStack';
import { TimeSlice } from '../TimeSlice';

export const LUT_EXPORT_SIZES = [33, 65] as const;

const VALUES_PER_CHUNK = 3 * 512;
const DECIMAL_COUNT = 6;
/** One digit, the point, the decimals and a separator. */
const BYTES_PER_VALUE = DECIMAL_COUNT + 3;

/** Returns the part of an edit that depends on color alone. */
export function getGlobalGrade(editStack: EditStack, includesConversion: boolean): EditStack {
  const { adjustments, curves, hsl, lookId, lookStrength, splitTone, sourceOverride } = editStack;
  return {
    ...NEUTRAL_EDIT_STACK,
    ...(includesConversion && { logTo709: true, sourceOverride }),
    adjustments: { ...adjustments, clarity: 0, sharpening: 0, noiseReduction: 0, vignette: 0 },
    curves,
    hsl,
    lookId,
    lookStrength,
    splitTone,
  };
}

/** Lists the edits in use that depend on position or on neighboring pixels, and that a LUT therefore cannot hold. */
export function listOmittedEdits({ adjustments, masks, fx, layers, crop }: EditStack) {
  const usage = {
    localContrast: adjustments.highlights !== 0 || adjustments.shadows !== 0 || adjustments.dehaze !== 0,
    clarity: adjustments.clarity !== 0,
    sharpening: adjustments.sharpening !== 0,
    noiseReduction: adjustments.noiseReduction !== 0,
    vignette: adjustments.vignette !== 0,
    masks: masks.length > 0,
    fx: fx.length > 0,
    layers: layers.length > 0,
    crop: JSON.stringify(crop) !== JSON.stringify(NEUTRAL_EDIT_STACK.crop),
  };
  return (Object.keys(usage) as (keyof typeof usage)[]).filter((name) => usage[name]);
}

/** Returns a 3D .cube file of RGB `values` from 0 to 1. Its title is ASCII, since camera monitors read nothing else. */
export async function formatCube(title: string, size: number, values: Float32Array): Promise<ArrayBuffer> {
  const header = strToU8(`TITLE "${title.replace(/[^\w .()-]/g, '_')}"\nLUT_3D_SIZE ${size}\n`);
  const bytes = new Uint8Array(header.length + values.length * BYTES_PER_VALUE);
  bytes.set(header);
  const slice = new TimeSlice();
  for (let start = 0; start < values.length; start += VALUES_PER_CHUNK) {
    if (slice.hasExpired()) await slice.waitForNext();
    const fields = Array.from(
      values.subarray(start, start + VALUES_PER_CHUNK),
      (value, index) => value.toFixed(DECIMAL_COUNT) + (index % 3 === 2 ? '\n' : ' '),
    );
    bytes.set(strToU8(fields.join(''), true), header.length + start * BYTES_PER_VALUE);
  }
  return bytes.buffer;
}
