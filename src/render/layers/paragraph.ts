import { Skia, StrokeJoin, TextAlign, TextDirection, type SkParagraph } from '@shopify/react-native-skia';
import { FONT_SIZE } from '../../domain/layers/layerGeometry';
import { createPaint } from '../paint';
import { disposeAfterFrame, getRenderContext } from '../renderContext';
import type { LoadedFont } from './layerResources';

const CACHE_CAPACITY = 256;
const UNWRAPPED_WIDTH = 2000 * FONT_SIZE;
/** Its contextual alternates cycle along a line, so its words would change shape when they are broken apart. */
const CYCLING_FAMILY = 'caveat';
const LEFT_TO_RIGHT_LETTERS = 'A-Za-z\\u00c0-\\u058f\\u0904-\\u1fff\\u3040-\\ud7ff';
/** Hebrew to Arabic Extended-A, and their presentation forms. */
const RIGHT_TO_LEFT_LETTERS = '\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc';
/** The first letter of a line determines its direction (UAX #9, rule P2). */
const RIGHT_TO_LEFT_PATTERN = `^[^${LEFT_TO_RIGHT_LETTERS}]*[${RIGHT_TO_LEFT_LETTERS}]`;
const KANA_PATTERN = '[\\u3041-\\u30fa]';
const HANGUL_PATTERN = '[\\uac00-\\ud7a3]';

export interface LineStyle {
  font: LoadedFont;
  /** A percentage of the font size. */
  letterSpacing: number;
  color: string;
  /** Draws the outline, in layer units, instead of the fill. */
  strokeWidth?: number;
}

/** Han characters have regional forms, and without a locale Android's fallback font has the Simplified Chinese ones. */
export function getFallbackLocale(text: string): string | undefined {
  'worklet';
  if (new RegExp(KANA_PATTERN).test(text)) return 'ja';
  return new RegExp(HANGUL_PATTERN).test(text) ? 'ko' : undefined;
}

function shapeLine(text: string, { font, letterSpacing, color, strokeWidth }: LineStyle): SkParagraph {
  'worklet';
  const paint = createPaint(color, strokeWidth);
  paint.setStrokeJoin(StrokeJoin.Round);
  const textDirection = new RegExp(RIGHT_TO_LEFT_PATTERN).test(text) ? TextDirection.RTL : TextDirection.LTR;
  const fontFeatures = font.family === CYCLING_FAMILY ? [{ name: 'calt', value: 0 }] : [];
  const style = {
    fontFamilies: [font.family],
    fontFeatures,
    fontSize: FONT_SIZE,
    letterSpacing: (FONT_SIZE * letterSpacing) / 100,
    locale: getFallbackLocale(text),
  };
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Left, textDirection }, font.provider)
    .pushStyle(style, paint)
    .addText(text)
    .build();
  paragraph.layout(UNWRAPPED_WIDTH);
  return paragraph;
}

/**
 * Returns one shaped line, valid for the current frame scope, from the runtime's least-recently-used cache. On a phone,
 * characters that the font lacks come from the system's fonts.
 */
export function getParagraph(text: string, style: LineStyle): SkParagraph {
  'worklet';
  const context = getRenderContext();
  context.paragraphs ??= new Map();
  const cache = context.paragraphs;
  const key = [style.font.family, style.letterSpacing, style.color, style.strokeWidth, text].join('\n');
  const paragraph = cache.get(key) ?? shapeLine(text, style);
  cache.delete(key);
  cache.set(key, paragraph);
  if (cache.size > CACHE_CAPACITY) {
    const [[oldestKey, oldestParagraph]] = cache;
    cache.delete(oldestKey);
    disposeAfterFrame(oldestParagraph);
  }
  return paragraph;
}
