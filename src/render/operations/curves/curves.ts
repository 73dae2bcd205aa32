import type { SkImage } from '@shopify/react-native-skia';
import { countChangedCurves, type Curves } from '../../../domain/editStack/curves';
import { createMonotoneSpline } from '../../../domain/monotoneSpline';
import { isOperationActive, type Frame } from '../../frame';
import type { GradeStage } from '../../gradeStage';
import { createImageShader, createRasterImage } from '../../image';
import { getRenderContext } from '../../renderContext';

const TABLE_SIZE = 256;
const HALF_FLOAT_MIN_EXPONENT = -14;
const HALF_FLOAT_MANTISSA_STEPS = 1024;

// Each channel has a row, whose texels hold an entry and the next one. One unfiltered read is enough to interpolate.
const CURVES_SKSL = `
float lookUpCurve(float x, float row) {
  float2 entries = curveTable.eval(float2(floor(x), row) + 0.5).rg;
  return mix(entries.x, entries.y, fract(x));
}

float3 applyCurves(float3 color) {
  float3 x = saturate(color) * ${TABLE_SIZE - 1}.0;
  return float3(lookUpCurve(x.r, 0.0), lookUpCurve(x.g, 1.0), lookUpCurve(x.b, 2.0));
}`;

/** Returns the IEEE 754 binary16 bits of `value`, from 0 to 1. A worklet cannot call the float16 library. */
function encodeHalfFloat(value: number): number {
  'worklet';
  if (value <= 0) return 0;
  const exponent = Math.max(HALF_FLOAT_MIN_EXPONENT, Math.floor(Math.log2(value)));
  return Math.round((exponent - HALF_FLOAT_MIN_EXPONENT + value / 2 ** exponent) * HALF_FLOAT_MANTISSA_STEPS);
}

function createCurveTable(curves: Curves): SkImage {
  'worklet';
  const masterSpline = createMonotoneSpline(curves.rgb);
  const signals = Array.from({ length: TABLE_SIZE + 1 }, (_value, index) => masterSpline(index / (TABLE_SIZE - 1)));
  const channelCurves = [curves.r, curves.g, curves.b];
  const texels = new Uint16Array(TABLE_SIZE * channelCurves.length * 4).fill(encodeHalfFloat(1));
  channelCurves.forEach((points, row) => {
    const spline = createMonotoneSpline(points);
    const entries = signals.map((signal) => encodeHalfFloat(spline(signal)));
    for (let index = 0; index < TABLE_SIZE; index++) {
      const offset = (row * TABLE_SIZE + index) * 4;
      texels[offset] = entries[index];
      texels[offset + 1] = entries[index + 1];
    }
  });
  return createRasterImage(texels.buffer, { width: TABLE_SIZE, height: channelCurves.length }, 'rgbaF16');
}

function getCurveTable(curves: Curves): SkImage {
  'worklet';
  const context = getRenderContext();
  const curvesJson = JSON.stringify(curves);
  if (context.curveTable?.curvesJson !== curvesJson) {
    context.curveTable?.image.dispose();
    context.curveTable = { curvesJson, image: createCurveTable(curves) };
  }
  return context.curveTable.image;
}

export function createCurvesStage(frame: Frame): GradeStage | null {
  'worklet';
  const { curves } = frame.editStack;
  if (!isOperationActive(frame, 'curves', [countChangedCurves(curves)])) return null;
  return {
    encoding: 'display',
    children: { curveTable: createImageShader(getCurveTable(curves), 'nearest') },
    definitions: [CURVES_SKSL],
    statement: 'color = applyCurves(color);',
  };
}
