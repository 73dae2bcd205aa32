import { createSelection, SELECTION_KINDS } from '../../src/domain/editStack/selection';
import { dragGradient } from '../../src/domain/selection/gradientHandles';
import { drawGradientGuides } from '../../src/editing/selection/drawGradientGuides';
import { eraseArea } from '../../src/jobs/eraseArea';
import { createSegmentedSelection } from '../../src/jobs/selection/createSegmentedSelection';
import { storeStroke, storeWandFill } from '../../src/jobs/selection/refineSelection';
import { renderPixels, renderTile } from '../../src/render/offscreen';
import { openTestServices } from '../fakes/testServices';
import { createColumnStroke, importGrayColumns, loadFrame, PHOTO_SIZE } from '../support/editedPhoto';
import { runInWorkletRuntime } from './workletRuntime';

const tile = { x: 0, y: 0, ...PHOTO_SIZE };
const point = { x: 0.9, y: 0.5 };

/** Segments, paints and erases a photo, and renders it with every kind of mask and a highlight. */
async function renderMaskedPhoto(overrides?) {
  const api = { sendUserRequest: async (_endpoint, { imageBase64 }) => ({ patchBase64: imageBase64 }) };
  const services = { ...(await openTestServices(overrides)), api };
  const media = await importGrayColumns(services, (x) => 5 * x);
  const stroke = createColumnStroke(12, { softness: 0.5 });
  const subject = await createSegmentedSelection(services, media, 'subject');
  subject.paintUri = await storeStroke(services, PHOTO_SIZE, subject, stroke);
  subject.paintUri = await storeWandFill(services, media, subject, { point, tolerance: 10, isErasing: true });
  const selections = [subject, ...SELECTION_KINDS.map((kind) => ({ kind, hue: 30 }))];
  const masks = selections.map((selection) => ({ ...selection, adjustments: { exposure: -0.2, clarity: 10 } }));
  const layers = [await eraseArea(services, media, [stroke])];
  const frame = {
    ...(await loadFrame(services, media, { masks, layers })),
    highlight: { selectionId: subject.id, strokes: [stroke] },
  };
  return Buffer.from(
    await services.backgroundRuntime.runWorklet(renderTile, tile, [{ frame, origin: tile, visibleRect: tile }]),
  );
}

test('masks and patches are made and rendered the same on a worklet runtime', async () => {
  const backgroundRuntime = { runWorklet: async (worklet, ...args) => runInWorkletRuntime(worklet, ...args) };
  expect(await renderMaskedPhoto({ backgroundRuntime })).toEqual(await renderMaskedPhoto());
});

describe.each(['linear', 'radial'])('a %s gradient', (kind) => {
  const selection = createSelection({ kind, end: point });

  test('drags the same on a worklet runtime', () => {
    expect(runInWorkletRuntime(dragGradient, selection, 1, point)).toEqual(dragGradient(selection, 1, point));
  });

  test('draws the same guides on a worklet runtime', () => {
    const transform = [48, 0, 0, 0, 16, 0];
    const actual = renderPixels(tile, (canvas) =>
      runInWorkletRuntime(drawGradientGuides, canvas, selection, transform),
    );
    expect(Buffer.from(actual)).toEqual(
      Buffer.from(renderPixels(tile, (canvas) => drawGradientGuides(canvas, selection, transform))),
    );
  });
});
