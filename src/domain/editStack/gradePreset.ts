import { EDIT_STACK_FORMAT_VERSION, type EditStack } from './editStack';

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

/** The fields of a grade are the same in every released format version, so the result has the current one. */
export function getPresetGrade({
  lookId,
  lookStrength,
  adjustments,
  curves,
  hsl,
  splitTone,
  fx,
}: PresetGrade): PresetGrade {
  return { formatVersion: EDIT_STACK_FORMAT_VERSION, lookId, lookStrength, adjustments, curves, hsl, splitTone, fx };
}
