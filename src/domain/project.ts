import type { CameraEncodingId } from './color/cameraEncodings';
import type { Size } from './geometry';
import type { RawSource } from './raw/rawSource';

export const PROJECT_TYPES = ['photo', 'video', 'timeline', 'template'] as const;

export type ProjectType = (typeof PROJECT_TYPES)[number];

export type ColorSpace = 'srgb' | 'log' | 'rec709';

export type SignalRange = 'full' | 'limited';

/** What the camera recorded about a capture. */
export interface CaptureMetadata {
  /** Local time in the EXIF format, `YYYY:MM:DD HH:MM:SS`. */
  captureDate?: string;
  /** Offset of `captureDate` from UTC, `±HH:MM`. */
  captureUtcOffset?: string;
  cameraMake?: string;
  cameraModel?: string;
  lensModel?: string;
  focalLengthMm?: number;
  fNumber?: number;
  exposureSeconds?: number;
  iso?: number;
  /** For a preview that was extracted from an unreadable RAW file, the name of that RAW variant. */
  embeddedIn?: string;
  artist?: string;
  copyright?: string;
  /** Decimal degrees, positive to the north and east. */
  location?: { latitude: number; longitude: number };
}

/** An original file in the app's storage. `width` and `height` are its upright size in pixels. */
export interface MediaSource extends Size {
  /** Relative to the documents directory. Empty for a timeline or a template, whose clips hold the sources. */
  sourceUri: string;
  /** The RAW file of the same exposure, relative to the documents directory. Equals `sourceUri` without a JPEG. */
  rawUri: string | null;
  /** Present together with `rawUri`. */
  raw?: RawSource;
  /** Null for a still image. */
  durationMs: number | null;
  colorSpace: ColorSpace;
  /** The camera's log or HDR encoding, if it has one. */
  sourceEncoding: CameraEncodingId | null;
  signalRange: SignalRange;
  /** Absent for a still image. `frameRate` is the constant rate at which the clip is edited. */
  video?: { frameRate: number; rotationDegrees: number; hasAudio: boolean };
}

export interface Project extends MediaSource {
  id: string;
  folderId: string | null;
  type: ProjectType;
  name: string;
  metadata: CaptureMetadata;
  editStackId: string;
  createdAt: number;
  /** Increases with every change to the rendered result, so it also versions the thumbnail. */
  updatedAt: number;
}

export interface Folder {
  id: string;
  name: string;
  createdAt: number;
}

/** An omitted field matches every project. */
export interface ProjectFilter {
  folderId?: string;
  type?: ProjectType;
  /** Leaves out timelines and templates. */
  hasOriginal?: true;
}
