import { expandRect } from '../../src/domain/geometry';
import {
  CENTER_X,
  centerRect,
  fillPage,
  formatRectPath,
  getPageRect,
  splitGrid,
  type TemplateDesigns,
} from './templateParts';

export const CLEAN_DESIGNS: TemplateDesigns = {
  Gallery: (height) => {
    const slot = centerRect({ width: 800, height: height * 0.66 }, height * 0.47);
    const caption = {
      text: 'UNTITLED, NO. 1',
      fontId: 'tenor-sans',
      fontSize: 28,
      letterSpacing: 22,
      color: '#222222',
    };
    return [
      fillPage(height, '#ffffff'),
      { slots: [slot], captions: [{ ...caption, x: CENTER_X, y: slot.y + slot.height + 80 }] },
    ];
  },
  Diptych: (height) => [fillPage(height, '#ffffff'), { slots: splitGrid(getPageRect(height, 48), 1, 2, 24) }],
  Widescreen: (height) => [
    fillPage(height, '#000000'),
    { slots: splitGrid(getPageRect(height, 0, height * 0.06), 1, 3, 18) },
  ],
  Quartet: (height) => [
    fillPage(height, '#f5f3ee'),
    { slots: splitGrid(getPageRect(height, 60, height * 0.1), 2, 2, 16) },
  ],
  Keyline: (height) => {
    const slot = getPageRect(height, 130, height * 0.14);
    return [
      fillPage(height, '#1b1f24'),
      { slots: [slot], foreground: [{ path: formatRectPath(expandRect(slot, 36)), color: '#cdbf9f', strokeWidth: 3 }] },
    ];
  },
};
