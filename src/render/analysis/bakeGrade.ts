import { encodeFloat16 } from '../../domain/float16';
import type { Size } from '../../domain/geometry';
import { TimeSlice } from '../../domain/TimeSlice';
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
export async function createLattice(size: number): Promise<{ pixels: ArrayBuffer; imageSize: Size }> {
  const levels = Uint16Array.from({ length: size }, (_value, index) => encodeFloat16(index / (size - 1)));
  const imageSize = { width: LATTICE_WIDTH, height: Math.ceil(size ** 3 / LATTICE_WIDTH) };
  const texels = new Uint16Array(imageSize.width * imageSize.height * 4).fill(levels[size - 1]);
  const slice = new TimeSlice();
  for (let row = 0; row < size ** 2; row++) {
    if (slice.hasExpired()) await slice.waitForNext();
    const green = levels[row % size];
    const blue = levels[Math.floor(row / size)];
    for (let column = 0; column < size; column++) {
      const offset = (row * size + column) * 4;
      texels[offset] = levels[column];
      texels[offset + 1] = green;
      texels[offset + 2] = blue;
    }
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
