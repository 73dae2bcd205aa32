import { transformPoint } from '../../domain/affineTransform';
import type { TextLayer } from '../../domain/editStack/textLayer';
import type { Size } from '../../domain/geometry';
import { createId } from '../../domain/id';
import { getLayerToFrame } from '../../domain/layers/layerGeometry';
import { runInFrameScope } from '../renderContext';
import type { LoadedFont } from './layerResources';
import { layOutText, type TextLine } from './textLayout';

const PART_PATTERNS = { words: /\S+/g, lines: /\S.*/g };

export type TextUnit = keyof typeof PART_PATTERNS;

export function countTextParts(text: string, unit: TextUnit): number {
  return text.match(PART_PATTERNS[unit])?.length ?? 0;
}

/** Returns the left edge, in layer units, of `length` UTF-16 code units from `startIndex`. */
function getRangeLeft({ paragraph, bounds }: TextLine, startIndex: number, length: number): number {
  const rects = paragraph.getRectsForRange(startIndex, startIndex + length);
  return bounds.x + (rects.length > 0 ? Math.min(...rects.map((rect) => rect.x)) : 0);
}

/** Returns one layer for each word or line of `layer`, at the position where `layer` draws it. */
export function breakText(layer: TextLayer, unit: TextUnit, font: LoadedFont, frameSize: Size): TextLayer[] {
  function createPart(line: TextLine, { 0: text, index }: RegExpExecArray): TextLayer {
    const [partLine] = layOutText({ ...layer, text }, font).lines;
    const center = transformPoint(getLayerToFrame(layer, frameSize), {
      x: getRangeLeft(line, index, text.length) - getRangeLeft(partLine, 0, text.length),
      y: line.bounds.y - partLine.bounds.y,
    });
    const transform = { ...layer.transform, x: center.x / frameSize.width, y: center.y / frameSize.height };
    return { ...layer, id: createId(), text, transform };
  }

  return runInFrameScope(() =>
    layOutText(layer, font).lines.flatMap((line) =>
      [...line.text.matchAll(PART_PATTERNS[unit])].map((match) => createPart(line, match)),
    ),
  );
}
