import type { EditStack } from './editStack';

/** A whole grade with its Lab FX. Applying it replaces these fields of an edit stack. */
export type PresetGrade = Pick<
  EditStack,
  'formatVersion' | 'lookId' | 'lookStrength' | 'adjustments' | 'curves' | 'hsl' | 'splitTone' | 'fx'
>;

export interface GradePreset {
  id: string;
  name: string;
  grade: PresetGrade;
}

export function getPresetGrade({
  formatVersion,
  lookId,
  lookStrength,
  adjustments,
  curves,
  hsl,
  splitTone,
  fx,
}: EditStack): PresetGrade {
  return { formatVersion, lookId, lookStrength, adjustments, curves, hsl, splitTone, fx };
}
