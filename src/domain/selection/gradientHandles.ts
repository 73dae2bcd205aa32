import type { Selection } from '../editStack/selection';
import type { Point } from '../geometry';

type Gradient = Pick<Selection, 'kind' | 'start' | 'end'>;

/** Returns the two ends of a linear gradient, or the ends of the two radii of a radial one. */
export function getGradientHandles({ kind, start, end }: Gradient): Point[] {
  'worklet';
  return kind === 'linear'
    ? [start, end]
    : [
        { x: end.x, y: start.y },
        { x: start.x, y: end.y },
      ];
}

/** Moves the handle at `handleIndex` by `translation`, or the whole gradient if the index is -1. */
export function dragGradient(
  { kind, start, end }: Gradient,
  handleIndex: number,
  translation: Point,
): Partial<Gradient> {
  'worklet';
  const [movedStart, movedEnd] = [start, end].map(({ x, y }) => ({ x: x + translation.x, y: y + translation.y }));
  if (handleIndex < 0) return { start: movedStart, end: movedEnd };
  if (kind === 'linear') return handleIndex === 0 ? { start: movedStart } : { end: movedEnd };
  return { end: handleIndex === 0 ? { x: movedEnd.x, y: end.y } : { x: end.x, y: movedEnd.y } };
}
