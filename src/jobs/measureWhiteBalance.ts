import { estimateIlluminant, isMeasurableColor, sumColors } from '../domain/color/illuminant';
import type { Vector3 } from '../domain/color/matrix';
import { solveWhiteBalance, type WhiteBalance } from '../domain/color/whiteBalance';
import { UNIT_RECT, type Point, type Rect } from '../domain/geometry';
import { UserError } from '../domain/userError';
import { readSourceColors } from '../render/analysis/sourceColors';
import { NO_RENDER_RESOURCES, type Frame } from '../render/frame';
import type { AppServices } from './AppServices';

const AUTO_MAX_EDGE = 64;
const PICKER_MAX_EDGE = 384;
/** The side of the area that the picker averages, as a fraction of the source. */
const PICKER_FRACTION = 0.006;

type EditedSource = Pick<Frame, 'source' | 'editStack'>;

async function readMeasurableColors(
  { renderQueue, backgroundRuntime }: AppServices,
  editedSource: EditedSource,
  bounds: Rect,
  maxEdge: number,
): Promise<Vector3[]> {
  const frame = { ...editedSource, resources: NO_RENDER_RESOURCES };
  const readColors = () => backgroundRuntime.runWorklet(readSourceColors, frame, bounds, maxEdge);
  const colors = (await renderQueue.runTask('interactive', readColors)).filter(isMeasurableColor);
  if (colors.length === 0) throw new UserError('tooDarkToBalance');
  return colors;
}

/** Returns the white balance that neutralizes the estimated light of the scene. */
export async function measureAutoWhiteBalance(
  services: AppServices,
  editedSource: EditedSource,
): Promise<WhiteBalance> {
  const colors = await readMeasurableColors(services, editedSource, UNIT_RECT, AUTO_MAX_EDGE);
  return solveWhiteBalance(estimateIlluminant(colors));
}

/** Returns the white balance that makes the area around `point`, in fractions of the source, neutral. */
export async function measureNeutralPoint(
  services: AppServices,
  editedSource: EditedSource,
  point: Point,
): Promise<WhiteBalance> {
  const bounds = {
    x: point.x - PICKER_FRACTION / 2,
    y: point.y - PICKER_FRACTION / 2,
    width: PICKER_FRACTION,
    height: PICKER_FRACTION,
  };
  return solveWhiteBalance(sumColors(await readMeasurableColors(services, editedSource, bounds, PICKER_MAX_EDGE)));
}
