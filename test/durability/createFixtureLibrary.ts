import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { parseEditStack } from '../../src/domain/editStack/editStack';
import { createSelection } from '../../src/domain/editStack/selection';
import { createHistory, recordStep, undoStep } from '../../src/domain/history';
import { setClipSubjects } from '../../src/domain/layers/clipSubjects';
import { getUserLookId } from '../../src/domain/look';
import { importAudio } from '../../src/jobs/audio/importAudio';
import { createTimeline, loadProjectClips } from '../../src/jobs/createTimeline';
import { eraseArea } from '../../src/jobs/eraseArea';
import { importLut } from '../../src/jobs/importLut';
import { importMedia } from '../../src/jobs/importMedia';
import { createSegmentedSelection } from '../../src/jobs/selection/createSegmentedSelection';
import { storeStroke } from '../../src/jobs/selection/refineSelection';
import { segmentClipSubjects } from '../../src/jobs/selection/segmentClipSubjects';
import { createTemplateProject } from '../../src/jobs/templates/createTemplateProject';
import { createFolder } from '../../src/storage/folderRepository';
import { createGradePreset } from '../../src/storage/gradePresetRepository';
import { saveEditHistory } from '../../src/storage/projectRepository';
import { createPickedFile, importTestClip } from '../fakes/testServices';
import { createColumnStroke } from '../support/editedPhoto';
import { EVERY_EFFECT, FULL_GRADE } from '../support/fullEdit';
import { createCameraJpeg, createDng } from '../support/syntheticRaw';

/** These sample the grade many times, so they go on the project with the simplest one. */
const CLIP_EFFECTS = EVERY_EFFECT.filter(({ type }) => type === 'prism' || type === 'vhs');
const TITLE = { id: 'title', kind: 'text', text: 'Orbit', transform: { y: 0.8 } };

/** Leaves the project with one undo step and one redo step. */
async function saveEdit(services, project, fields) {
  const history = recordStep(createHistory(parseEditStack({})), parseEditStack(fields));
  await saveEditHistory(services, project.id, undoStep(recordStep(history, { lookStrength: 10 })));
}

async function createPhotoEdit(services, photo) {
  const media = { mediaSource: photo, editStack: parseEditStack({}) };
  const subject = await createSegmentedSelection(services, media, 'subject');
  const paintUri = await storeStroke(services, photo, createSelection({ kind: 'brush' }), createColumnStroke(12));
  const shapes = ['linear', 'radial', 'colorRange', 'luminanceRange'].map((kind) => ({ kind, hue: 30 }));
  const api = { sendUserRequest: async (_endpoint, { imageBase64 }) => ({ patchBase64: imageBase64 }) };
  return {
    ...FULL_GRADE,
    crop: { w: 0.9, angle: 3, flipHorizontal: true },
    fx: EVERY_EFFECT.filter((effect) => !CLIP_EFFECTS.includes(effect)),
    masks: [subject, { kind: 'brush', paintUri }, ...shapes].map((mask) => ({
      ...mask,
      adjustments: { exposure: -0.4 },
    })),
    layers: [
      await eraseArea({ ...services, api }, media, [createColumnStroke(40)]),
      { kind: 'overlay', assetId: 'sun/sun_01', blendMode: 'screen', opacity: 0.3 },
      { ...TITLE, behindSubject: true, occlusionMaskUri: subject.bitmapUri },
    ],
  };
}

async function createEditedTimeline(services, clips) {
  const project = await createTimeline(services, { name: 'timeline', folderId: null }, clips);
  const audio = await importAudio(services, createPickedFile('music.m4a', 'audio'));
  const timing = { startMs: 0, inMs: 0, outMs: 1500, fadeOutMs: 300 };
  const [photo, video] = setClipSubjects(clips, await segmentClipSubjects(services, { clips, allClips: clips }));
  await saveEdit(services, project, {
    clips: [photo, { ...video, transition: { type: 'dissolve', durationMs: 500 } }],
    lookId: 'film/meadow',
    layers: [{ ...TITLE, behindSubject: true, transform: { y: 0.4 } }],
    timeline: { audioItems: [{ id: 'music', track: 'music', ...audio, ...timing }], layerTimings: { title: timing } },
  });
}

async function createRawPair(services) {
  await importMedia(services, createPickedFile('raw.JPG', await createCameraJpeg()));
  const project = await importMedia(services, createPickedFile('raw.DNG', createDng()));
  await saveEdit(services, project, { adjustments: { temp: 30 }, crop: { quarterTurns: 1 } });
}

/** Fills an empty Library with projects of every type, which together use every feature. */
export async function createFixtureLibrary(services) {
  const folder = await createFolder(services, 'Launch');
  const userLut = await importLut(services, createPickedFile('Warm.cube', readFileSync('test/fixtures/warm.cube')));
  const lookId = getUserLookId(userLut.id);
  await createGradePreset(services, 'Everything', parseEditStack({ ...FULL_GRADE, lookId }));

  const png = await sharp('test/fixtures/portrait_astronaut.jpg').resize(96, 96).png().toBuffer();
  const photo = await importMedia(services, createPickedFile('photo.png', png), folder.id);
  await saveEdit(services, photo, { ...(await createPhotoEdit(services, photo)), lookId });
  const clip = await importTestClip(services, 'gray_v_log.mp4');
  await saveEdit(services, clip, {
    logTo709: true,
    sourceOverride: { encoding: 'apple_log' },
    isMuted: true,
    fx: CLIP_EFFECTS,
    adjustments: { exposure: 2 },
    trim: { inMs: 1500, outMs: 2000 },
    lookId: getUserLookId(userLut.id, 'apple_log'),
  });

  await createRawPair(services);

  const clips = await loadProjectClips(services, [photo.id, clip.id]);
  await createEditedTimeline(services, clips);
  await createTemplateProject(services, { id: 'filmScan/double_35_4x5', name: 'template' }, clips);
}
