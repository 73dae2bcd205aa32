import type { Rect } from '../../src/domain/geometry';
import { createFilmStrip, FILM_GAUGES } from './filmStrip';
import {
  CENTER_X,
  fillPage,
  getPageRect,
  isStory,
  splitGrid,
  type TemplateDesigns,
  type TemplatePart,
} from './templateParts';

interface SheetStyle {
  pageColor: string;
  printColor?: string;
  inkColor: string;
  title: string;
}

const STRIP_SPACING = 1.06;

/** Strips of film under a handwritten title. */
function createSheet(
  height: number,
  gaugeName: keyof typeof FILM_GAUGES,
  [frameCount, stripCount]: number[],
  { inkColor, title, ...colors }: SheetStyle,
): TemplatePart[] {
  const gauge = FILM_GAUGES[gaugeName];
  const area = getPageRect(height, 44, 170, 50);
  const unitsPerMm = Math.min(
    area.width / (frameCount * gauge.framePitch),
    area.height / (stripCount * gauge.width * STRIP_SPACING),
  );
  const stripPitch = Math.min(area.height / stripCount, 1.2 * gauge.width * unitsPerMm);
  const strips = Array.from({ length: stripCount }, (_value, index) => {
    const center = {
      x: CENTER_X + 5 * Math.sin(index * 2.4),
      y: area.y + area.height / 2 + (index - (stripCount - 1) / 2) * stripPitch,
    };
    return createFilmStrip({
      ...colors,
      gauge,
      center,
      unitsPerMm,
      frameCount,
      firstFrameNumber: 1 + index * frameCount,
    });
  });
  return [
    fillPage(height, colors.pageColor),
    ...strips,
    { captions: [{ text: title, fontId: 'reenie-beanie', fontSize: 76, color: inkColor, x: CENTER_X, y: 100 }] },
  ];
}

/** The loop of a grease pencil around a chosen frame. */
function circleFrame({ x, y, width, height }: Rect): TemplatePart {
  const formatPoint = (xFraction: number, yFraction: number) => `${x + xFraction * width} ${y + yFraction * height}`;
  const path = [
    `M${formatPoint(0.2, -0.06)}C${formatPoint(1.25, -0.4)} ${formatPoint(1.3, 1.15)} ${formatPoint(0.5, 1.12)}`,
    `C${formatPoint(-0.3, 1.1)} ${formatPoint(-0.25, -0.1)} ${formatPoint(0.55, -0.18)}`,
  ].join('');
  return { foreground: [{ path, color: '#e2362be0', strokeWidth: 8 }] };
}

export const CONTACT_SHEET_DESIGNS: TemplateDesigns = {
  'Full Roll': (height) =>
    createSheet(height, 'still35', isStory(height) ? [4, 9] : [6, 6], {
      pageColor: '#f2efe8',
      inkColor: '#22201d',
      title: 'Roll 12, 36 exposures',
    }),
  Darkroom: (height) => {
    const parts = createSheet(height, 'still35', isStory(height) ? [3, 5] : [3, 4], {
      pageColor: '#2a2928',
      printColor: '#e4e0d8',
      inkColor: '#f2efe8',
      title: 'print the circled one',
    });
    return [...parts, circleFrame(parts.flatMap(({ slots = [] }) => slots)[4])];
  },
  'Square Proofs': (height) =>
    createSheet(height, 'medium', isStory(height) ? [3, 4] : [3, 3], {
      pageColor: '#e5dac5',
      inkColor: '#3b2c20',
      title: 'studio proofs',
    }),
  Selects: (height) =>
    createSheet(height, 'still35', isStory(height) ? [2, 3] : [2, 2], {
      pageColor: '#b9452f',
      inkColor: '#fff3df',
      title: 'the keepers',
    }),
  'Index Print': (height) => {
    const slots = splitGrid(getPageRect(height, 60, 190, 90), 4, isStory(height) ? 7 : 5, 16, 52);
    const print = { fontId: 'dm-mono', color: '#333333' };
    return [
      fillPage(height, '#ffffff'),
      {
        slots,
        labels: slots.map((slot, index) => ({
          ...print,
          text: `${index + 1}`.padStart(2, '0'),
          fontSize: 20,
          x: slot.x + 13,
          y: slot.y + slot.height + 20,
        })),
        captions: [{ ...print, text: 'INDEX  /  ORDER 0412', fontSize: 34, letterSpacing: 12, x: CENTER_X, y: 110 }],
      },
    ];
  },
};
