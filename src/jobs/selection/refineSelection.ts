import type { Selection } from '../../domain/editStack/selection';
import type { Size } from '../../domain/geometry';
import type { Stroke } from '../../domain/selection/stroke';
import { paintStroke, paintWandFill, WAND_MAX_EDGE, type WandFill } from '../../render/selection/paint';
import { getWholeRegion } from '../../render/sourceRegion';
import { readEditFile, writeEditFile } from '../../storage/editFiles';
import type { AppServices } from '../AppServices';
import { runWithSourceFrame, type EditedMedia } from '../sourceFrame';

/** Paint applies before the inversion, so adding to an inverted selection erases paint. */
function applyInversion<Edit extends { isErasing: boolean }>({ invert }: Selection, edit: Edit): Edit {
  return { ...edit, isErasing: edit.isErasing !== invert };
}

async function replacePaint(
  { fileSystem }: AppServices,
  { paintUri }: Selection,
  renderPaint: (paintFile: ArrayBuffer | null) => Promise<ArrayBuffer>,
): Promise<string> {
  const paintFile = paintUri === null ? null : await readEditFile(fileSystem, paintUri);
  return writeEditFile(fileSystem, 'jpg', await renderPaint(paintFile));
}

/** Resolves with the `paintUri` that `selection` has after `stroke`. */
export function storeStroke(
  services: AppServices,
  { width, height }: Size,
  selection: Selection,
  stroke: Stroke,
): Promise<string> {
  return replacePaint(services, selection, (paintFile) =>
    services.backgroundRuntime.runWorklet(paintStroke, paintFile, { width, height }, applyInversion(selection, stroke)),
  );
}

/** Resolves with the `paintUri` that `selection` has after a tap of the magic wand. */
export function storeWandFill(
  services: AppServices,
  media: EditedMedia,
  selection: Selection,
  fill: WandFill,
): Promise<string> {
  return replacePaint(services, selection, (paintFile) =>
    runWithSourceFrame(services, media, getWholeRegion(media.mediaSource, WAND_MAX_EDGE), (frame) =>
      services.backgroundRuntime.runWorklet(paintWandFill, paintFile, frame, applyInversion(selection, fill)),
    ),
  );
}
