import { BlendMode, Skia, type SkColorFilter, type SkPaint } from '@shopify/react-native-skia';
import { getWhiteBalanceMatrix } from '../../domain/color/whiteBalance';
import type { GraphicLayer } from '../../domain/editStack/layer';
import type { BlendModeName } from '../../domain/editStack/layerFields';
import { disposeAfterFrame } from '../renderContext';

const SKIA_BLEND_MODES: Record<BlendModeName, BlendMode> = {
  normal: BlendMode.SrcOver,
  screen: BlendMode.Screen,
  multiply: BlendMode.Multiply,
  overlay: BlendMode.Overlay,
  softLight: BlendMode.SoftLight,
  hardLight: BlendMode.HardLight,
  lighten: BlendMode.Lighten,
  darken: BlendMode.Darken,
  colorDodge: BlendMode.ColorDodge,
  colorBurn: BlendMode.ColorBurn,
  difference: BlendMode.Difference,
  exclusion: BlendMode.Exclusion,
  hue: BlendMode.Hue,
  saturation: BlendMode.Saturation,
  color: BlendMode.Color,
  luminosity: BlendMode.Luminosity,
};

/** Applies the matrix of the Adjust tool, in linear light. */
function createWhiteBalanceFilter(temp: number, tint: number): SkColorFilter {
  'worklet';
  const colorRows = getWhiteBalanceMatrix(temp, tint).flatMap((row) => [...row, 0, 0]);
  const filters = [
    Skia.ColorFilter.MakeSRGBToLinearGamma(),
    Skia.ColorFilter.MakeMatrix([...colorRows, 0, 0, 0, 1, 0]),
    Skia.ColorFilter.MakeLinearToSRGBGamma(),
  ];
  return filters
    .map(disposeAfterFrame)
    .reduce((inner, outer) => disposeAfterFrame(Skia.ColorFilter.MakeCompose(outer, inner)));
}

/** Returns the paint that composites `layer`, or null if it can be drawn without an intermediate image. */
export function createLayerPaint({ blendMode, opacity, temp, tint, behindSubject }: GraphicLayer): SkPaint | null {
  'worklet';
  const hasWhiteBalance = temp !== 0 || tint !== 0;
  if (blendMode === 'normal' && opacity === 1 && !hasWhiteBalance && !behindSubject) return null;
  const paint = disposeAfterFrame(Skia.Paint());
  paint.setBlendMode(SKIA_BLEND_MODES[blendMode]);
  paint.setAlphaf(opacity);
  if (hasWhiteBalance) paint.setColorFilter(createWhiteBalanceFilter(temp, tint));
  return paint;
}
