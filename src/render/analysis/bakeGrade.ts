import { setFloat16 } from '@petamoriken/float16';
import type { Size } from '../../domain/geometry';
import type { Frame } from '../frame';
import { GRADE_OPERATIONS } from '../gradeShader';
import { fuseOperations, type GradeStage } from '../gradeStage';
import { renderPixels } from '../offscreen';
import { createLocalDetailStage } from '../operations/localDetail/localDetail';
import { runInFrameScope } from '../renderContext';
import { drawShader } from '../shader';

const LATTICE_WIDTH = 1024;

/** A LUT sees one color at a time, so local tools act on it as on a flat area. */
function createFlatDetailStage(): GradeStage {
  'worklet';
  return { encoding: 'display', statement: 'float localDetail = 0.0;' };
}

const POINT_OPERATIONS = GRADE_OPERATIONS.map((operation) =>
  operation === createLocalDetailStage ? createFlatDetailStage : operation,
);

/** Returns the half-float RGBA image of every input color of a 3D LUT with `size` points, in the order of its rows. */
export function createLattice(size: number): { pixels: ArrayBuffer; imageSize: Size } {
  const levels = new Uint16Array(size);
  for (let index = 0; index < size; index++)
    setFloat16(new DataView(levels.buffer), index * 2, index / (size - 1), true);
  const imageSize = { width: LATTICE_WIDTH, height: Math.ceil(size ** 3 / LATTICE_WIDTH) };
  const texels = new Uint16Array(imageSize.width * imageSize.height * 4).fill(levels[size - 1]);
  for (let index = 0; index < size ** 3; index++) {
    texels[index * 4] = levels[index % size];
    texels[index * 4 + 1] = levels[Math.floor(index / size) % size];
    texels[index * 4 + 2] = levels[Math.floor(index / (size * size))];
  }
  return { pixels: texels.buffer, imageSize };
}

function renderDigit(frame: Frame, statement: string): Uint8Array {
  'worklet';
  return runInFrameScope(() => {
    const shader = fuseOperations(frame, [...POINT_OPERATIONS, () => ({ encoding: 'display', statement })]);
    return new Uint8Array(
      renderPixels({ x: 0, y: 0, ...frame.size }, (canvas) => drawShader(canvas, shader, frame.size)),
    );
  });
}

/** Returns the graded RGB of the first `colorCount` pixels of a frame. Two 8-bit renders give 16 bits. */
export function bakeGrade(frame: Frame, colorCount: number): Float32Array {
  'worklet';
  const codes = renderDigit(frame, 'color = floor(saturate(color) * 255.0) / 255.0;');
  const fractions = renderDigit(frame, 'color = fract(saturate(color) * 255.0);');
  const values = new Float32Array(colorCount * 3);
  for (let index = 0; index < values.length; index++) {
    const offset = index + Math.floor(index / 3);
    values[index] = (codes[offset] + fractions[offset] / 255) / 255;
  }
  return values;
}
