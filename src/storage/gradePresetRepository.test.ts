import { importInvertingLut, openTestServices, readLiveQuery } from '../../test/fakes/testServices';
import { PREMIUM_LOOK } from '../../test/support/looks';
import { parseEditStack } from '../domain/editStack/editStack';
import { getUserLookId } from '../domain/look';
import { createGradePreset, deleteGradePreset, observeGradePresets, renameGradePreset } from './gradePresetRepository';
import { getUsedAssetIds } from './libraryInventory';
import { deleteUserLut } from './userLutRepository';

const getPresets = (services) => readLiveQuery(observeGradePresets(services));

async function savePreset(services, editStack) {
  await createGradePreset(services, 'Coast', parseEditStack(editStack));
  return (await getPresets(services))[0];
}

test('a preset holds the grade, but not what belongs to one picture', async () => {
  const { grade } = await savePreset(await openTestServices(), { adjustments: { contrast: 20 }, logTo709: true });
  expect(grade.adjustments.contrast).toBe(20);
  expect(grade).not.toHaveProperty('logTo709');
});

test('a preset can be renamed', async () => {
  const services = await openTestServices();
  await renameGradePreset(services, (await savePreset(services, {})).id, ' Harbor ');
  expect(await getPresets(services)).toMatchObject([{ name: 'Harbor' }]);
});

test('the file of a deleted LUT is kept until its preset is deleted', async () => {
  const services = await openTestServices();
  const userLut = await importInvertingLut(services);
  const hasLutFile = () => services.fileSystem.hasPath(`${services.fileSystem.documentsDirectory}/${userLut.fileUri}`);
  const preset = await savePreset(services, { lookId: getUserLookId(userLut.id) });
  await deleteUserLut(services, userLut.id);
  expect(await hasLutFile()).toBe(true);
  await deleteGradePreset(services, preset.id);
  expect(await hasLutFile()).toBe(false);
});

test('the downloaded look of a preset counts as used', async () => {
  const services = await openTestServices();
  await savePreset(services, { lookId: PREMIUM_LOOK.id });
  expect(await getUsedAssetIds(services)).toEqual(new Set([PREMIUM_LOOK.id]));
});
