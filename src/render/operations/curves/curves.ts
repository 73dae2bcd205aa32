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

const CURVES_SKSL = `
float3 applyCurves(float3 color) {
  float3 x = saturate(color) * ${TABLE_SIZE - 1}.0 + 0.5;
  return float3(curveTable.eval(float2(x.r, 0.5)).r, curveTable.eval(float2(x.g, 0.5)).g, curveTable.eval(float2(x.b, 0.5)).b);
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
  const channelSplines = [curves.r, curves.g, curves.b].map((points) => createMonotoneSpline(points));
  const texels = new Uint16Array(TABLE_SIZE * 4).fill(encodeHalfFloat(1));
  for (let index = 0; index < TABLE_SIZE; index++) {
    const signal = masterSpline(index / (TABLE_SIZE - 1));
    for (let channel = 0; channel < 3; channel++) {
      texels[index * 4 + channel] = encodeHalfFloat(channelSplines[channel](signal));
    }
  }
  return createRasterImage(texels.buffer, { width: TABLE_SIZE, height: 1 }, 'rgbaF16');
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
    children: { curveTable: createImageShader(getCurveTable(curves), 'linear') },
    definitions: [CURVES_SKSL],
    statement: 'color = applyCurves(color);',
  };
}
