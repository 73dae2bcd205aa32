import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
  transformPoint,
  transformRect,
} from '../../src/domain/affineTransform';
import type { Point, Rect } from '../../src/domain/geometry';
import { formatRectPath, type PlacedText, type TemplatePart } from './templateParts';

/** In millimeters. Lengths and `x` run along the film, and widths and `y` across it from its center line. */
interface FilmGauge {
  width: number;
  frameLength: number;
  frameWidth: number;
  framePitch: number;
  perforation?: { length: number; width: number; pitch: number; y: number };
  printSize: number;
  stockName: string;
  hasEdgeCode?: boolean;
}

/** ISO 1007 (135), SMPTE 139 (35 mm), SMPTE 109 (16 mm) and ISO 732 (120). */
const PERFORATION_35MM = { length: 1.98, width: 2.8, pitch: 4.75, y: 14.1 };
const STILL_35MM: FilmGauge = {
  width: 35,
  frameLength: 36,
  frameWidth: 24,
  framePitch: 38,
  perforation: PERFORATION_35MM,
  printSize: 1.7,
  stockName: 'AMBER 400',
  hasEdgeCode: true,
};

export const FILM_GAUGES = {
  still35: STILL_35MM,
  halfFrame: { ...STILL_35MM, frameLength: 17.5, framePitch: 19, stockName: 'LINEN 200' },
  cinema35: { ...STILL_35MM, frameLength: 18, framePitch: 19, stockName: 'HARBOR 500T' },
  cinema16: {
    width: 16,
    frameLength: 7.2,
    frameWidth: 10,
    framePitch: 7.62,
    perforation: { length: 1.27, width: 1.83, pitch: 7.62, y: 6.3 },
    printSize: 0.62,
    stockName: 'PINE 250D',
  },
  medium: { width: 62, frameLength: 56, frameWidth: 56, framePitch: 60, printSize: 2, stockName: 'MEADOW 160' },
} satisfies Record<string, FilmGauge>;

interface StripOptions {
  gauge: FilmGauge;
  center: Point;
  unitsPerMm: number;
  frameCount: number;
  firstFrameNumber: number;
  /** The color of the page, which shows through the perforations. */
  pageColor: string;
  isVertical?: boolean;
  printColor?: string;
}

const FILM_COLOR = '#110d0b';
const EDGE_CODE_BIT_COUNT = 23;

function listPerforations({ perforation }: FilmGauge, length: number): Rect[] {
  if (!perforation) return [];
  // 16 mm film has its perforations on the frame lines, and 35 mm film on both sides of them.
  const offset = perforation === PERFORATION_35MM ? 0.5 : 0;
  const count = Math.round(length / perforation.pitch) + (offset === 0 ? 1 : 0);
  return Array.from({ length: count }, (_value, index) => (index + offset) * perforation.pitch - length / 2).flatMap(
    (x) =>
      [-perforation.y, perforation.y].map((y) => ({
        x: x - perforation.length / 2,
        y: y - perforation.width / 2,
        width: perforation.length,
        height: perforation.width,
      })),
  );
}

/** A DX edge barcode: a clock track beside a data track that holds the frame number. */
function listEdgeCodeBars(gauge: FilmGauge, frameX: number, frameNumber: number): Rect[] {
  const bitLength = (gauge.framePitch * 0.3) / EDGE_CODE_BIT_COUNT;
  const tracks = ['11111010101010101010111', `1010101001110${frameNumber.toString(2).padStart(6, '0')}0101`];
  return tracks.flatMap((bits, trackIndex) =>
    [...bits.matchAll(/1+/g)].map((run) => ({
      x: frameX + gauge.framePitch * 0.09 + run.index * bitLength,
      y: gauge.width / 2 - 1.75 + trackIndex * 0.75,
      width: run[0].length * bitLength,
      height: 0.75,
    })),
  );
}

function listEdgePrint(gauge: FilmGauge, frameX: number, frameNumber: number): (Point & { text: string })[] {
  const y = gauge.width / 2 - 0.62 * gauge.printSize;
  const labels = [
    { text: gauge.stockName, x: frameX - gauge.framePitch * 0.1, y: -y },
    { text: `${frameNumber}`, x: frameX + gauge.framePitch * 0.3, y: -y },
    { text: `${frameNumber}`, x: frameX, y },
  ];
  const halfFrameLabel = { text: `>${frameNumber - 1}A`, x: frameX - gauge.framePitch * 0.38, y };
  return gauge.hasEdgeCode ? [...labels, halfFrameLabel] : labels;
}

/** A strip of film to scale, whose frames are slots. */
export function createFilmStrip(options: StripOptions): TemplatePart {
  const { gauge, center, unitsPerMm, frameCount, firstFrameNumber, pageColor, printColor = '#e9a441' } = options;
  const rot = options.isVertical ? 90 : 0;
  const filmToPage = composeTransforms([
    createScaling(unitsPerMm, unitsPerMm),
    createRotation(rot),
    createTranslation(center.x, center.y),
  ]);
  const formatRects = (rects: Rect[], radiusMm = 0) =>
    rects.map((rect) => formatRectPath(transformRect(filmToPage, rect), radiusMm * unitsPerMm)).join('');

  const length = frameCount * gauge.framePitch;
  const frameXs = Array.from({ length: frameCount }, (_value, index) => (index + 0.5) * gauge.framePitch - length / 2);
  const frames = frameXs.map((x) => ({
    x: x - gauge.frameLength / 2,
    y: -gauge.frameWidth / 2,
    width: gauge.frameLength,
    height: gauge.frameWidth,
  }));
  const film = { x: -length / 2 - 1, y: -gauge.width / 2, width: length + 2, height: gauge.width };
  const perforations = formatRects(listPerforations(gauge, length), gauge.width / 70);
  const gateWidth = gauge.width / 100;
  const bars = gauge.hasEdgeCode
    ? frameXs.flatMap((x, index) => listEdgeCodeBars(gauge, x, firstFrameNumber + index))
    : [];
  const printStyle = {
    fontId: 'share-tech-mono',
    fontSize: gauge.printSize * unitsPerMm,
    letterSpacing: 8,
    color: printColor,
    rot,
  };
  const shapes = [
    { path: formatRects([film]), color: FILM_COLOR },
    // Light scatters in the film base around each perforation.
    {
      path: perforations,
      color: '#b5501e66',
      strokeWidth: (gateWidth * unitsPerMm) / 2,
      blurSigma: (gateWidth * unitsPerMm) / 4,
    },
    { path: perforations, color: pageColor },
    { path: formatRects(bars), color: `${printColor}cc` },
  ];
  return {
    background: shapes.filter(({ path }) => path !== ''),
    slots: frames.map((frame) => transformRect(filmToPage, frame)),
    // The camera's gate has rounded corners.
    foreground: frames.map((frame) => ({
      path: formatRects([frame], 1.4 * gateWidth),
      color: FILM_COLOR,
      strokeWidth: 1.2 * gateWidth * unitsPerMm,
    })),
    labels: frameXs
      .flatMap((x, index) => listEdgePrint(gauge, x, firstFrameNumber + index))
      .map((label): PlacedText => ({ ...printStyle, text: label.text, ...transformPoint(filmToPage, label) })),
  };
}
