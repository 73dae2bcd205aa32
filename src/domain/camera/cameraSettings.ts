import { NEUTRAL_EDIT_STACK, type EditStack } from '../editStack/editStack';
import { getPresetGrade, type PresetGrade } from '../editStack/gradePreset';
import { isHdrEncoding, type CameraEncodingId } from '../color/cameraEncodings';

export const CAPTURE_FORMATS = ['jpeg', 'rawJpeg', 'video'] as const;
export const FLASH_MODES = ['off', 'auto', 'on'] as const;
export const TIMER_SECONDS = [0, 3, 10] as const;
export const FRAMING_GUIDES = ['thirds', '1:1', '4:5', '9:16'] as const;
export const MONITORING_AIDS = ['histogram', 'peaking', 'zebras', 'falseColor'] as const;

export type CaptureFormat = (typeof CAPTURE_FORMATS)[number];
export type FlashMode = (typeof FLASH_MODES)[number];
export type FramingGuide = (typeof FRAMING_GUIDES)[number];
export type MonitoringAid = (typeof MONITORING_AIDS)[number];

/** What the viewfinder draws over the image. None of it reaches a capture. */
export interface Monitoring {
  aids: MonitoringAid[];
  guides: FramingGuide[];
  /** The luma, in percent, from which zebras appear. */
  zebraThreshold: number;
}

export interface CameraSettings {
  format: CaptureFormat;
  /** Null selects the main back lens. */
  lensId: string | null;
  prefersLog: boolean;
  flash: FlashMode;
  timerSeconds: number;
  savesGradedCopy: boolean;
  monitoring: Monitoring;
  grade: PresetGrade;
}

export const DEFAULT_CAMERA_SETTINGS: CameraSettings = {
  format: 'jpeg',
  lensId: null,
  prefersLog: true,
  flash: 'off',
  timerSeconds: 0,
  savesGradedCopy: false,
  monitoring: { aids: [], guides: [], zebraThreshold: 95 },
  grade: getPresetGrade(NEUTRAL_EDIT_STACK),
};

/** Returns the edit stack that the viewfinder shows and that a capture's project starts with. */
export function createCaptureStack(grade: PresetGrade, encoding: CameraEncodingId | null): EditStack {
  return { ...NEUTRAL_EDIT_STACK, ...grade, logTo709: encoding !== null && !isHdrEncoding(encoding) };
}
