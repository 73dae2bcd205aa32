import type { CameraEncodingId } from '../color/cameraEncodings';

export const LENS_KINDS = ['ultraWide', 'wide', 'telephoto'] as const;

export interface Lens {
  id: string;
  position: 'back' | 'front';
  kind: (typeof LENS_KINDS)[number];
}

export interface ValueRange {
  min: number;
  max: number;
}

/** The limits of each dial. A dial that the camera lacks has no range. */
export interface DialRanges {
  iso?: ValueRange;
  exposureSeconds?: ValueRange;
  kelvin?: ValueRange;
  /** In EV. */
  exposureBias?: ValueRange;
  /** From 0, the nearest distance, to 1, the farthest. */
  focus?: ValueRange;
}

/** What the camera reports once a session is configured. */
export interface CameraCapabilities {
  dialRanges: DialRanges;
  zoomRange: ValueRange;
  /** The flash of a photo session, or the torch of a video session. */
  hasFlash: boolean;
  /** Undefined in a video session, which has no photo output to ask. */
  supportsRaw?: boolean;
  /** The log or HDR encoding that the lens offers for video. */
  logEncoding: CameraEncodingId | null;
}

export function findMainLens(lenses: Lens[], position: Lens['position']): Lens | undefined {
  const candidates = lenses.filter((lens) => lens.position === position);
  return candidates.find((lens) => lens.kind === 'wide') ?? candidates.at(0);
}

/** Returns the lens `lensId`, or the best one that this phone has. */
export function selectLens(lenses: Lens[], lensId: string | null): Lens | undefined {
  return lenses.find((lens) => lens.id === lensId) ?? findMainLens(lenses, 'back') ?? lenses.at(0);
}
