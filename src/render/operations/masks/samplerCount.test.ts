import { createPickedFile, openTestServices } from '../../../../test/fakes/testServices';
import { createCubeText, invertColor } from '../../../../test/support/cubeText';
import { createColumnStroke, importGrayColumns, loadFrame, PHOTO_SIZE } from '../../../../test/support/editedPhoto';
import { NEUTRAL_EDIT_STACK } from '../../../domain/editStack/editStack';
import { FX_TYPES } from '../../../domain/editStack/fx';
import { createMask, MAX_MASK_COUNT } from '../../../domain/editStack/mask';
import { UNIT_RECT } from '../../../domain/geometry';
import { getUserLookId } from '../../../domain/look';
import { importLut } from '../../../jobs/importLut';
import { createSegmentedSelection } from '../../../jobs/selection/createSegmentedSelection';
import { storeStroke } from '../../../jobs/selection/refineSelection';
import { applyFx } from '../../fxShader';
import { createGradeShader } from '../../gradeShader';
import { getRenderContext, runInFrameScope } from '../../renderContext';

const METAL_SAMPLER_LIMIT = 16;

const activateAll = (adjustments) => Object.fromEntries(Object.keys(adjustments).map((name) => [name, 1]));

/** Returns a frame with every operation and effect, a patch and the most masks, each segmented and painted. */
async function createLargestFrame() {
  const services = await openTestServices();
  const media = await importGrayColumns(services, () => 200);
  const lut = await importLut(
    services,
    createPickedFile('a.cube', createCubeText(2, invertColor).replace('\n', '\nLUT_1D_SIZE 2\n0 0 0\n1 1 1\n')),
  );
  const selections = await Promise.all([0, 1].map(() => createSegmentedSelection(services, media, 'subject')));
  const masks = [];
  while (masks.length < MAX_MASK_COUNT) {
    const mask = createMask({ ...selections[masks.length % 2], id: undefined });
    const paintUri = await storeStroke(services, PHOTO_SIZE, mask, createColumnStroke(2));
    masks.push({ ...mask, paintUri, adjustments: activateAll(mask.adjustments) });
  }
  const frame = await loadFrame(services, media, {
    adjustments: activateAll(NEUTRAL_EDIT_STACK.adjustments),
    curves: { r: [0, 1].map((x) => ({ x, y: 0.5 })) },
    hsl: NEUTRAL_EDIT_STACK.hsl.map(activateAll),
    lookId: getUserLookId(lut.id),
    masks,
    fx: FX_TYPES.map((type) => ({ type, params: type === 'vhs' ? { date: '1999-12-31' } : {} })),
    layers: [{ kind: 'patch', bitmapUri: masks[0].paintUri, bounds: UNIT_RECT }],
  });
  const resources = { ...frame.resources, sharedLook: { ...frame.resources.look, strength: 100 } };
  return { ...frame, resources };
}

test('the largest edit stays within the sampler limit of Metal', async () => {
  const frame = await createLargestFrame();
  const { effects } = getRenderContext();
  effects.clear();
  runInFrameScope(() => applyFx(createGradeShader(frame), frame));
  // The patches, the grade and the effects nest into one program. Each of their other children takes a sampler.
  const nestedSources = [...effects.keys()].filter((source) => /unpatchedImage|paintAtlas0|applyEffect/.test(source));
  const childCount = nestedSources.join('').match(/uniform shader/g).length;
  expect(childCount - (nestedSources.length - 1)).toBeLessThanOrEqual(METAL_SAMPLER_LIMIT);
});
