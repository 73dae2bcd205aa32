import { NEUTRAL_EDIT_STACK } from '../../src/domain/editStack/editStack';
import { FX_TYPES } from '../../src/domain/editStack/fx';

/** The edit stack fields that activate every color operation other than the look. */
export const FULL_GRADE = {
  adjustments: {
    ...Object.fromEntries(Object.keys(NEUTRAL_EDIT_STACK.adjustments).map((name) => [name, 15])),
    exposure: 0.2,
  },
  curves: {
    r: [
      { x: 0, y: 0.1 },
      { x: 0.5, y: 0.4 },
      { x: 1, y: 1 },
    ],
  },
  hsl: NEUTRAL_EDIT_STACK.hsl.map(() => ({ h: 10, s: 10, l: 10 })),
  splitTone: { shadowSaturation: 20 },
};

export const EVERY_EFFECT = FX_TYPES.map((type) => ({ type, params: type === 'vhs' ? { date: '1998-07-04' } : {} }));
