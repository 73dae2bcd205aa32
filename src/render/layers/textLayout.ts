import type { SkParagraph } from '@shopify/react-native-skia';
import type { TextLayer } from '../../domain/editStack/textLayer';
import type { Rect } from '../../domain/geometry';
import { FONT_SIZE, getCenteredRect } from '../../domain/layers/layerGeometry';
import type { LoadedFont } from './layerResources';
import { getParagraph } from './paragraph';

const LINE_HEIGHT = 1.3 * FONT_SIZE;
const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

export interface TextLine {
  text: string;
  paragraph: SkParagraph;
  bounds: Rect;
}

/** In layer units, around the origin. */
export interface TextLayout {
  /** Without the empty ones. */
  lines: TextLine[];
  bounds: Rect;
}

/**
 * Lines are positioned without the font's vertical metrics, so a fallback font does not move its line. Call it inside a
 * frame scope.
 */
export function layOutText(layer: TextLayer, font: LoadedFont): TextLayout {
  'worklet';
  const { letterSpacing, color } = layer;
  const texts = layer.text.split('\n').map((text) => text.trim());
  const paragraphs = texts.map((text) => getParagraph(text, { font, letterSpacing, color }));
  const widths = paragraphs.map((paragraph) => paragraph.getMaxIntrinsicWidth());
  const lineAdvance = (FONT_SIZE * layer.lineSpacing) / 100;
  const bounds = getCenteredRect({
    width: Math.max(...widths),
    height: LINE_HEIGHT + lineAdvance * (texts.length - 1),
  });
  const lines = texts.map((text, index) => {
    const width = widths[index];
    const x = bounds.x + (bounds.width - width) * ALIGNMENT_FRACTIONS[layer.alignment];
    const y = bounds.y + index * lineAdvance;
    return { text, paragraph: paragraphs[index], bounds: { x, y, width, height: LINE_HEIGHT } };
  });
  return { lines: lines.filter((line) => line.text !== ''), bounds };
}
