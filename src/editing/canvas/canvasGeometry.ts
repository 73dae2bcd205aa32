import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
  invertTransform,
  type AffineTransform,
} from '../../domain/affineTransform';
import { getCroppedSize, getCropTransform, getTurnedSize, type Crop } from '../../domain/editStack/crop';
import { getContainScale, type Size } from '../../domain/geometry';
import { FITTED_VIEWPORT, getFrameRect, type Viewport } from './viewport';

/** Keeps crop handles clear of the system's edge gestures, in points. */
const WHOLE_SOURCE_MARGIN = 24;

/** What the canvas shows: the frame of `crop` in `viewport`, turned by `angle` degrees about the center of the view. */
export interface CanvasLayout {
  crop: Crop;
  viewport: Viewport;
  angle: number;
}

/** Conversions between points of the view, fractions of the shown frame and fractions of the source. */
export interface CanvasGeometry {
  frameToView: AffineTransform;
  viewToFrame: AffineTransform;
  sourceToView: AffineTransform;
  viewToSource: AffineTransform;
}

/** Returns the layout that shows what `crop` removes too. Its frame fractions are the units of the crop's rectangle. */
export function getWholeSourceLayout(crop: Crop, sourceSize: Size, viewSize: Size): CanvasLayout {
  'worklet';
  const turnedSize = getTurnedSize(sourceSize, crop);
  const innerSize = {
    width: viewSize.width - 2 * WHOLE_SOURCE_MARGIN,
    height: viewSize.height - 2 * WHOLE_SOURCE_MARGIN,
  };
  const zoom = getContainScale(turnedSize, innerSize) / getContainScale(turnedSize, viewSize);
  return {
    crop: { ...crop, x: 0, y: 0, w: 1, h: 1, angle: 0 },
    viewport: { ...FITTED_VIEWPORT, zoom },
    angle: crop.angle,
  };
}

export function getCanvasGeometry(
  { crop, viewport, angle }: CanvasLayout,
  sourceSize: Size,
  viewSize: Size,
): CanvasGeometry {
  'worklet';
  const { x, y, width, height } = getFrameRect(viewport, getCroppedSize(sourceSize, crop), viewSize);
  const frameToView = composeTransforms([createScaling(width, height), createTranslation(x, y)]);
  const sourceToView = composeTransforms([
    getCropTransform(sourceSize, crop),
    frameToView,
    createTranslation(-viewSize.width / 2, -viewSize.height / 2),
    createRotation(angle),
    createTranslation(viewSize.width / 2, viewSize.height / 2),
  ]);
  return {
    frameToView,
    viewToFrame: invertTransform(frameToView),
    sourceToView,
    viewToSource: invertTransform(sourceToView),
  };
}
