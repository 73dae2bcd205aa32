import { expandRect, type Point } from '../../src/domain/geometry';
import {
  CENTER_X,
  centerRect,
  createCard,
  fillPage,
  formatRectPath,
  getPageRect,
  isStory,
  splitGrid,
  type TemplateDesigns,
  type TemplatePart,
} from './templateParts';

/** A taped instant print whose square picture starts at `origin`. */
function createInstantPrint(origin: Point, edge: number, text: string): TemplatePart[] {
  const slot = { ...origin, width: edge, height: edge };
  const card = { ...expandRect(slot, edge * 0.06), height: edge * 1.32 };
  const centerX = origin.x + edge / 2;
  const tape = `M${centerX - 105} ${card.y - 22}l206 -14 -5 15 8 13 -6 15 7 15 -206 14 4 -16 -8 -13 6 -14Z`;
  return [
    createCard(card, '#fcfbf7'),
    {
      slots: [slot],
      foreground: [{ path: tape, color: '#dcc79bc8' }],
      captions: [
        {
          text,
          fontId: 'caveat',
          fontSize: edge * 0.1,
          color: '#2f2b28',
          x: centerX,
          y: origin.y + edge * 1.13,
          rot: -2,
        },
      ],
    },
  ];
}

export const LIFESTYLE_DESIGNS: TemplateDesigns = {
  Cover: (height) => [
    {
      slots: [getPageRect(height)],
      captions: [
        { text: 'Weekend', fontId: 'bodoni-moda', fontSize: 200, shadowOpacity: 25, x: CENTER_X, y: height * 0.14 },
        {
          text: 'THE SLOW ISSUE  ·  NO. 04',
          fontId: 'jost',
          fontSize: 32,
          letterSpacing: 25,
          shadowOpacity: 50,
          x: CENTER_X,
          y: height * 0.92,
        },
      ],
    },
  ],
  Instant: (height) => [
    fillPage(height, '#d9cfc0'),
    ...createInstantPrint({ x: 170, y: height / 2 - 440 }, 740, 'wish you were here'),
  ],
  Scrapbook: (height) => {
    const edge = isStory(height) ? 560 : 410;
    return [
      fillPage(height, '#a9b3a0'),
      ...createInstantPrint({ x: 90, y: height * 0.1 }, edge, 'morning'),
      ...createInstantPrint({ x: 990 - edge, y: height * 0.93 - edge * 1.26 }, edge, 'and after'),
    ];
  },
  Journal: (height) => [
    fillPage(height, '#f4eee3'),
    {
      slots: [
        { x: 70, y: 290, width: 590, height: height - 480 },
        ...splitGrid({ x: 680, y: 290, width: 330, height: height - 480 }, 1, isStory(height) ? 3 : 2, 20),
      ],
      captions: [
        {
          text: 'Notes from the road',
          fontId: 'instrument-serif',
          fontSize: 112,
          color: '#33291f',
          x: CENTER_X,
          y: 165,
        },
        {
          text: 'three days, no plans',
          fontId: 'courier-prime',
          fontSize: 34,
          color: '#6b5a48',
          x: CENTER_X,
          y: height - 105,
        },
      ],
    },
  ],
  Moodboard: (height) => {
    const swatches = splitGrid(centerRect({ width: 320, height: 64 }, height - 110), 4, 1, 21);
    const colors = ['#4a3b31', '#a56c48', '#d2b48f', '#8d9681'];
    return [
      fillPage(height, '#ebe4d9'),
      {
        background: swatches.map((swatch, index) => ({ path: formatRectPath(swatch, 32), color: colors[index] })),
        slots: [
          ...splitGrid({ x: 70, y: 230, width: 460, height: height - 540 }, 1, 2, 20),
          ...splitGrid({ x: 550, y: 330, width: 460, height: height - 540 }, 1, 2, 20),
        ],
        captions: [
          {
            text: 'LATELY',
            fontId: 'italiana',
            fontSize: 104,
            letterSpacing: 20,
            color: '#4a3b31',
            x: CENTER_X,
            y: 130,
          },
        ],
      },
    ];
  },
};
