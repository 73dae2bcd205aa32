import type { LookCollection } from '../LookDefinition';

/** Black and white through colored filters, with classic toners. */
export const monochrome: LookCollection = {
  id: 'monochrome',
  isStylized: true,
  looks: [
    { name: 'Silver', monochromeMix: [0.3, 0.59, 0.11], gamma: 0.96, contrast: 0.5, levels: [0.03, 0.98] },
    { name: 'Carbon', monochromeMix: [0.3, 0.59, 0.11], gamma: 1.2, contrast: 1 },
    {
      name: 'Press',
      film: { stock: 'panchromatic400', print: 'paper' },
      gamma: 0.86,
      contrast: 0.3,
      saturation: 0,
      skinProtection: 0,
    },
    { name: 'Red Filter', monochromeMix: [0.85, 0.15, 0], gamma: 1.12, contrast: 0.55 },
    { name: 'Graphite', monochromeMix: [0.2, 0.7, 0.1], gamma: 1.12, contrast: 0.4, levels: [0.12, 0.9] },
    { name: 'High Key', monochromeMix: [0.5, 0.42, 0.08], gamma: 0.66, contrast: 0.5, levels: [0.02, 1] },
    {
      name: 'Sepia',
      monochromeMix: [0.3, 0.55, 0.15],
      contrast: 0.25,
      levels: [0.07, 0.95],
      shadows: [52, 0.032],
      highlights: [80, 0.04],
    },
    {
      name: 'Selenium',
      monochromeMix: [0.25, 0.65, 0.1],
      gamma: 1.1,
      contrast: 0.55,
      levels: [0.02, 0.97],
      shadows: [320, 0.018],
      highlights: [250, 0.008],
    },
  ],
};
