import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { brightnessModelRunner } from '../../../test/fakes/brightnessModelRunner';
import { createPickedFile, openTestServices, reopenStorage } from '../../../test/fakes/testServices';
import { createSolidPng } from '../../../test/support/images';
import { pressControl, renderApp } from '../../../test/support/renderApp';
import { getAssets } from '../../domain/asset';
import { parseEditStack } from '../../domain/editStack/editStack';
import { recordStep } from '../../domain/history';
import { createTimeline, loadProjectClips } from '../../jobs/createTimeline';
import { importMedia } from '../../jobs/importMedia';
import { getStoredProject, saveEditHistory } from '../../storage/projectRepository';

/** `brightnessModelRunner` selects all of `person` and none of `wall`. */
const PHOTO_COLORS = { person: [200, 100, 50], wall: [40, 40, 40] };
const TITLE_TIMING = { startMs: 0, inMs: 0, outMs: 4000, fadeInMs: 0, fadeOutMs: 0 };
const DETECTED_SUBJECT = { kind: 'subject', bitmapUri: expect.any(String) };
const EMPTY_SUBJECT = { bitmapUri: null, paintUri: null };

/** Opens a timeline of 3 s photos, with the titles Lower and Upper over its first two clips. */
async function openTimeline(photoNames, titleFields = {}) {
  const runModel = jest.fn(brightnessModelRunner.runModel);
  const services = await openTestServices({ modelRunner: { ...brightnessModelRunner, runModel } });
  const photoIds = [];
  for (const name of photoNames) {
    const file = createPickedFile(`${name}.png`, await createSolidPng(PHOTO_COLORS[name]));
    photoIds.push((await importMedia(services, file)).id);
  }
  const clips = await loadProjectClips(services, photoIds);
  const { id } = await createTimeline(services, { name: 'reel', folderId: null }, clips);
  const { history } = await getStoredProject(services, id);
  const { layers } = parseEditStack({
    layers: ['Lower', 'Upper'].map((text) => ({ kind: 'text', text, fontId: getAssets('font')[0].id, ...titleFields })),
  });
  const layerTimings = Object.fromEntries(layers.map((layer) => [layer.id, TITLE_TIMING]));
  const timeline = { ...history.present.timeline, layerTimings };
  await saveEditHistory(services, id, recordStep(history, { layers, timeline }));
  await renderApp(services);
  await pressControl(/^reel,/);

  async function readSavedSubjects() {
    const { present } = (await getStoredProject(await reopenStorage(services), id)).history;
    return present.clips.map(({ editStack }) => editStack.subject);
  }
  return { runModel, readSavedSubjects };
}

/** Blocks the next run of the model until the returned function is called. */
function blockModel(runModel) {
  let releaseModel;
  const release = new Promise((resolve) => (releaseModel = resolve));
  runModel.mockImplementationOnce((...args) => release.then(() => brightnessModelRunner.runModel(...args)));
  return () => act(async () => releaseModel());
}

async function putLowerTitleBehindSubject() {
  await pressControl('Text');
  await pressControl('Layers');
  await pressControl('Lower');
  await pressControl('Depth', 'tab');
  const behindSwitch = await findSwitch();
  await act(async () => fireEvent(behindSwitch, 'valueChange', true));
}

/** Testing Library's role queries and `toBeChecked` recognize only the switch of iOS. */
function findSwitch() {
  return screen.findByLabelText('Behind subject');
}

async function isBehindSubject() {
  const { props } = await findSwitch();
  return Platform.OS === 'android' ? props.on : props.value;
}

test('Behind subject segments only the clips under the layer', async () => {
  const { readSavedSubjects } = await openTimeline(['person', 'wall', 'person']);
  await putLowerTitleBehindSubject();
  await waitFor(() => expect(readSavedSubjects()).resolves.toMatchObject([DETECTED_SUBJECT, EMPTY_SUBJECT, null]));
});

test('the analysis adds no undo step', async () => {
  await openTimeline(['person']);
  await putLowerTitleBehindSubject();
  await pressControl('Undo');
  expect(await isBehindSubject()).toBe(false);
});

test('canceling the analysis turns Behind subject off', async () => {
  const { runModel } = await openTimeline(['person']);
  blockModel(runModel);
  await putLowerTitleBehindSubject();
  await pressControl('Cancel');
  expect(await isBehindSubject()).toBe(false);
});

test('a tap outside the sheet does not cancel the analysis', async () => {
  const { runModel, readSavedSubjects } = await openTimeline(['person']);
  const releaseModel = blockModel(runModel);
  await putLowerTitleBehindSubject();
  const scrim = await screen.findByTestId('sheet-scrim', { includeHiddenElements: true });
  await act(async () => fireEvent.press(scrim));
  await releaseModel();
  await waitFor(() => expect(readSavedSubjects()).resolves.toMatchObject([DETECTED_SUBJECT]));
});

test('Redo restarts a canceled analysis, which has not gone on to its next clip', async () => {
  const { runModel, readSavedSubjects } = await openTimeline(['person', 'wall']);
  const releaseModel = blockModel(runModel);
  await putLowerTitleBehindSubject();
  await waitFor(() => expect(runModel).toHaveBeenCalled());
  await pressControl('Cancel');
  await releaseModel();
  await pressControl('Redo');
  await waitFor(() => expect(readSavedSubjects()).resolves.toMatchObject([DETECTED_SUBJECT, EMPTY_SUBJECT]));
  expect(runModel).toHaveBeenCalledTimes(3);
});

test('a failed analysis can be retried', async () => {
  const { runModel, readSavedSubjects } = await openTimeline(['person']);
  runModel.mockRejectedValueOnce(new Error('Out of memory'));
  await putLowerTitleBehindSubject();
  await pressControl('Try again');
  await waitFor(() => expect(readSavedSubjects()).resolves.toMatchObject([DETECTED_SUBJECT]));
});

test('opening a project finishes an interrupted analysis', async () => {
  const { readSavedSubjects } = await openTimeline(['person'], { behindSubject: true });
  await waitFor(() => expect(readSavedSubjects()).resolves.toMatchObject([DETECTED_SUBJECT]));
});

test('a clip that is added under the layer is segmented', async () => {
  const { readSavedSubjects } = await openTimeline(['person'], { behindSubject: true });
  await pressControl('Add clips');
  await pressControl('My projects');
  await pressControl('person', 'checkbox');
  await pressControl('Add 1');
  await waitFor(() => expect(readSavedSubjects()).resolves.toMatchObject([DETECTED_SUBJECT, DETECTED_SUBJECT]));
});

test('the Depth tab reports that no clip has a subject', async () => {
  await openTimeline(['wall']);
  await putLowerTitleBehindSubject();
  expect(await screen.findByText('No subject found')).toBeOnTheScreen();
});

test('the choice of clips marks those without a subject', async () => {
  await openTimeline(['person', 'wall']);
  await putLowerTitleBehindSubject();
  await pressControl('Refine subject');
  expect(await screen.findByRole('button', { name: /No subject/ })).toHaveTextContent(/^Clip 2/);
});

describe('in the subject editor', () => {
  let readSavedSubjects;
  beforeEach(async () => {
    ({ readSavedSubjects } = await openTimeline(['person']));
    await putLowerTitleBehindSubject();
    await pressControl('Refine subject');
  });

  test('Back returns to the Depth tab of the same layer', async () => {
    await pressControl('Back');
    expect(await isBehindSubject()).toBe(true);
  });

  test('undoing Behind subject returns to the Depth tab', async () => {
    await pressControl('Undo');
    expect(await isBehindSubject()).toBe(false);
  });

  test('Clear empties the subject', async () => {
    await pressControl('Clear');
    await waitFor(() => expect(readSavedSubjects()).resolves.toMatchObject([EMPTY_SUBJECT]));
  });

  test('Detect segments a cleared clip again', async () => {
    await pressControl('Clear');
    await waitFor(() => expect(readSavedSubjects()).resolves.toMatchObject([EMPTY_SUBJECT]));
    await pressControl('Detect');
    await waitFor(() => expect(readSavedSubjects()).resolves.toMatchObject([DETECTED_SUBJECT]));
  });
});
