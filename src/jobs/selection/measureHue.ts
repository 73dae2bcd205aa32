import { getHueDegrees } from '../../domain/color/hue';
import { sumColors } from '../../domain/color/illuminant';
import { mapVector } from '../../domain/color/matrix';
import { encodeSrgb } from '../../domain/color/srgb';
import type { Point } from '../../domain/geometry';
import { readSourceColors } from '../../render/analysis/sourceColors';
import { getWholeRegion } from '../../render/sourceRegion';
import type { AppServices } from '../AppServices';
import { runWithSourceFrame, type EditedMedia } from '../sourceFrame';

const SOURCE_MAX_EDGE = 512;
/** Half the side of the averaged area, as a fraction of the source. */
const RADIUS_FRACTION = 0.003;

/** Returns the hue, in degrees, of the ungraded source around a point given in fractions of the source. */
export async function measureHue(services: AppServices, media: EditedMedia, { x, y }: Point): Promise<number> {
  const bounds = {
    x: x - RADIUS_FRACTION,
    y: y - RADIUS_FRACTION,
    width: 2 * RADIUS_FRACTION,
    height: 2 * RADIUS_FRACTION,
  };
  const colors = await runWithSourceFrame(
    services,
    media,
    getWholeRegion(media.mediaSource, SOURCE_MAX_EDGE),
    (frame) => services.backgroundRuntime.runWorklet(readSourceColors, frame, bounds, SOURCE_MAX_EDGE),
  );
  return Math.round(getHueDegrees(mapVector(sumColors(colors), (sum) => encodeSrgb(sum / colors.length))));
}
