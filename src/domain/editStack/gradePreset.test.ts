import { NEUTRAL_EDIT_STACK } from './editStack';
import { getPresetGrade } from './gradePreset';

test('a grade of format version 1 equals the same grade of the current version', () => {
  expect(getPresetGrade({ ...NEUTRAL_EDIT_STACK, formatVersion: 1 })).toEqual(getPresetGrade(NEUTRAL_EDIT_STACK));
});
