import { Skia } from '@shopify/react-native-skia';
import { renderPixels } from '../../src/render/offscreen';
import { runInFrameScope } from '../../src/render/renderContext';
import { createShader } from '../../src/render/shader';

/** Packs channel `position.x` of `color` into 24 bits: a sign and a logarithm of the magnitude. */
const PACK_STATEMENTS = `
  float value = position.x < 1.0 ? color.r : position.x < 2.0 ? color.g : color.b;
  float code = floor((0.5 + sign(value) * log2(1.0 + abs(value) * 1000.0) / 40.0) * 16777215.0);
  return half4(float3(floor(code / 65536.0), mod(floor(code / 256.0), 256.0), mod(code, 256.0)) / 255.0, 1.0);`;

function unpackValue([high, middle, low]) {
  const exponent = ((high * 65536 + middle * 256 + low) / 16777215 - 0.5) * 40;
  return (Math.sign(exponent) * (2 ** Math.abs(exponent) - 1)) / 1000;
}

/** Runs a stage's SkSL on one float color and returns its unclamped result. */
export function evaluateStage(stage, inputColor) {
  const pixels = renderPixels({ x: 0, y: 0, width: 3, height: 1 }, (canvas) =>
    runInFrameScope(() => {
      const paint = Skia.Paint();
      paint.setShader(
        createShader(
          [{ uniforms: { inputColor } }, stage],
          `float3 color = inputColor; ${stage.statement} ${PACK_STATEMENTS}`,
        ),
      );
      canvas.drawPaint(paint);
    }),
  );
  return [0, 1, 2].map((channel) => unpackValue(new Uint8Array(pixels, channel * 4, 3)));
}
