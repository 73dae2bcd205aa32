import { createFilmStrip, FILM_GAUGES } from './filmStrip';
import {
  CENTER_X,
  centerRect,
  createCard,
  fillPage,
  formatRectPath,
  isStory,
  type TemplateDesigns,
  type TemplatePart,
} from './templateParts';

/** One vertical strip that runs the whole height of the page. */
function createFullStrip(
  height: number,
  gaugeName: keyof typeof FILM_GAUGES,
  frameCount: number,
  pageColor: string,
): TemplatePart[] {
  const gauge = FILM_GAUGES[gaugeName];
  const unitsPerMm = height / (frameCount * gauge.framePitch);
  const center = { x: CENTER_X, y: height / 2 };
  return [
    fillPage(height, pageColor),
    createFilmStrip({ gauge, center, unitsPerMm, frameCount, firstFrameNumber: 11, pageColor, isVertical: true }),
  ];
}

export const FILM_SCAN_DESIGNS: TemplateDesigns = {
  'Cinema 35': (height) => createFullStrip(height, 'cinema35', isStory(height) ? 4 : 3, '#f3efe6'),
  'Light Table': (height) => {
    const pageColor = '#f6f4ef';
    const strip = { gauge: FILM_GAUGES.still35, unitsPerMm: 27.5, frameCount: 1, firstFrameNumber: 24, pageColor };
    return [
      fillPage(height, pageColor),
      createFilmStrip({ ...strip, center: { x: CENTER_X, y: height / 2 - 40 } }),
      {
        captions: [
          {
            text: 'roll 07, late summer',
            fontId: 'reenie-beanie',
            fontSize: 72,
            color: '#2b2722',
            x: CENTER_X,
            y: height / 2 + 540,
          },
        ],
      },
    ];
  },
  'Double 35': (height) => createFullStrip(height, 'still35', 2, '#e6ddcc'),
  'Half Frame': (height) => {
    const pageColor = '#fbfaf7';
    const strip = {
      gauge: FILM_GAUGES.halfFrame,
      pageColor,
      ...(isStory(height) ? { unitsPerMm: 24, frameCount: 2 } : { unitsPerMm: 17, frameCount: 3 }),
    };
    const offset = (strip.gauge.width / 2 + 0.7) * strip.unitsPerMm;
    return [
      fillPage(height, pageColor),
      createFilmStrip({ ...strip, firstFrameNumber: 31, center: { x: CENTER_X, y: height / 2 - offset } }),
      createFilmStrip({
        ...strip,
        firstFrameNumber: 31 + strip.frameCount,
        center: { x: CENTER_X, y: height / 2 + offset },
      }),
    ];
  },
  Sixteen: (height) => createFullStrip(height, 'cinema16', isStory(height) ? 4 : 3, '#fff6e4'),
  'Medium Format': (height) => {
    const pageColor = '#050404';
    const strip = {
      gauge: FILM_GAUGES.medium,
      unitsPerMm: 15.5,
      frameCount: isStory(height) ? 2 : 1,
      firstFrameNumber: 5,
      pageColor,
    };
    return [
      fillPage(height, pageColor),
      createFilmStrip({ ...strip, isVertical: true, center: { x: CENTER_X, y: height / 2 } }),
    ];
  },
  'Slide Mount': (height) => {
    const slot = centerRect({ width: 648, height: 432 }, height / 2);
    const print = { fontId: 'jost', color: '#b5372a', letterSpacing: 18, x: CENTER_X };
    return [
      fillPage(height, '#27302d'),
      createCard(centerRect({ width: 900, height: 900 }, height / 2), '#efe7d4', 56),
      {
        slots: [slot],
        foreground: [{ path: formatRectPath(slot, 22), color: '#d9cfb6', strokeWidth: 20 }],
        labels: [
          { ...print, text: 'COLOR TRANSPARENCY', fontSize: 42, y: height / 2 + 310 },
          { ...print, text: '18  ·  VIEW FROM THIS SIDE', fontSize: 22, y: height / 2 + 368 },
        ],
        captions: [
          {
            text: 'The coast, August',
            fontId: 'reenie-beanie',
            fontSize: 88,
            color: '#24356b',
            x: CENTER_X,
            y: height / 2 - 335,
            rot: -2,
          },
        ],
      },
    ];
  },
};
