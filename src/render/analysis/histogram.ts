import type { SkCanvas, SkShader } from '@shopify/react-native-skia';
import type { Size } from '../../domain/geometry';
import type { Frame } from '../frame';
import { createGradeShader } from '../gradeShader';
import { renderPass } from '../passes/pass';
import { runInFrameScope } from '../renderContext';
import { createShader, drawShader } from '../shader';

const SAMPLE_EDGE = 96;
const BIN_COUNT = 64;
/** The share of all samples at which a bin reaches the top of the plot. */
const FULL_SCALE_SHARE = 0.125;

/** Pixel (bin, row) is the share of that row of samples in that bin. A sample is split between its two nearest bins. */
const COUNT_ROWS = `
float3 count = float3(0.0);
for (int column = 0; column < ${SAMPLE_EDGE}; column++) {
  float3 signal = samples.eval(float2(float(column) + 0.5, position.y)).rgb;
  count += saturate(1.0 - abs(signal * ${BIN_COUNT - 1}.0 - floor(position.x)));
}
return half4(count / ${SAMPLE_EDGE}.0, 1.0);`;

/** Heights follow the square root of the count, so that sparse tones stay visible beside a peak. */
const SUM_ROWS = `
float3 sum = float3(0.0);
for (int row = 0; row < ${SAMPLE_EDGE}; row++) sum += rows.eval(float2(position.x, float(row) + 0.5)).rgb;
return half4(saturate(sqrt(sum / ${SAMPLE_EDGE}.0 / ${FULL_SCALE_SHARE})), 1.0);`;

const PLOT_HEIGHTS = `
const float OPACITY = 0.3;
const float WHITENESS = 0.25;
float3 height = heights.eval(float2(position.x / plotSize.x * ${BIN_COUNT - 1}.0 + 0.5, 0.5)).rgb;
float3 coverage = channelMask * saturate(position.y + 0.5 - (1.0 - height) * plotSize.y);
float alpha = max(coverage.r, max(coverage.g, coverage.b));
return half4(OPACITY * float4(mix(coverage, float3(alpha), WHITENESS), alpha));`;

function renderBinHeights(frame: Omit<Frame, 'size'>): SkShader {
  'worklet';
  const size = { width: SAMPLE_EDGE, height: SAMPLE_EDGE };
  const samples = renderPass(createGradeShader({ ...frame, size }), size, 'nearest');
  const rowShader = createShader([{ children: { samples } }], COUNT_ROWS);
  const rows = renderPass(rowShader, { width: BIN_COUNT, height: SAMPLE_EDGE }, 'nearest');
  return renderPass(createShader([{ children: { rows } }], SUM_ROWS), { width: BIN_COUNT, height: 1 }, 'linear');
}

export interface HistogramPlot {
  /** Its source must be the whole image. */
  frame: Omit<Frame, 'size'>;
  /** In canvas pixels. */
  size: Size;
  /** For red, green and blue: 1 plots the channel and 0 hides it. */
  channelMask: readonly number[];
}

/** Draws the histogram of a graded frame at the canvas origin. It is counted on the GPU, so it can follow every frame. */
export function drawHistogram(canvas: SkCanvas, { frame, size, channelMask }: HistogramPlot): void {
  'worklet';
  runInFrameScope(() => {
    const code = {
      uniforms: { plotSize: [size.width, size.height], channelMask },
      children: { heights: renderBinHeights(frame) },
    };
    drawShader(canvas, createShader([code], PLOT_HEIGHTS), size);
  });
}
