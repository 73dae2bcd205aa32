import { throwIfAborted, type TaskOptions } from '../../domain/async';
import { createSelection, type SegmentedKind, type Selection } from '../../domain/editStack/selection';
import { getSelections } from '../../domain/editStack/stackSelections';
import { limitLongEdge } from '../../domain/geometry';
import type { MediaSource } from '../../domain/project';
import { PERSON_MODEL, SKY_MODEL, SUBJECT_MODEL } from '../../domain/segmentation/models';
import { createSegmentationFile, writeSample } from '../../domain/segmentation/segmentationFile';
import { STILL_SAMPLE_TIMES } from '../../domain/segmentation/sequence';
import { UserError } from '../../domain/userError';
import { getWholeRegion } from '../../render/sourceRegion';
import { writeEditFile } from '../../storage/editFiles';
import type { AppServices } from '../AppServices';
import { runWhileAwake } from '../runWhileAwake';
import { runWithSourceFrame, type EditedMedia } from '../sourceFrame';
import { segmentClip } from './segmentClip';
import { segmentFrame, type SegmentationSettings } from './segmentFrame';

const PHOTO_MAX_EDGE = 1024;
const PHOTO_DECODED_PROGRESS = 0.3;

/** The models in order of preference, and the guided filter's cells along the long edge. Clips trade detail for size. */
const PRESETS = {
  photo: {
    subject: { models: [SUBJECT_MODEL, PERSON_MODEL], cellCount: 128, cellEdge: 5, allowsWideFit: true },
    sky: { models: [SKY_MODEL], cellCount: 16, cellEdge: 32 },
  },
  clip: {
    subject: { models: [PERSON_MODEL], cellCount: 64, cellEdge: 4 },
    sky: { models: [SKY_MODEL], cellCount: 16, cellEdge: 16 },
  },
};

async function getSettings(
  { modelRunner }: AppServices,
  source: MediaSource,
  kind: SegmentedKind,
): Promise<SegmentationSettings> {
  const { models, cellCount, ...filterSettings } = PRESETS[source.video ? 'clip' : 'photo'][kind];
  for (const model of models) {
    if (await modelRunner.hasModel(model.fileName))
      return { model, gridSize: limitLongEdge(source, cellCount), ...filterSettings };
  }
  throw new UserError('modelMissing', { fileName: models[0].fileName });
}

async function segmentPhoto(
  services: AppServices,
  media: EditedMedia,
  settings: SegmentationSettings,
  { onProgress }: TaskOptions,
): Promise<ArrayBuffer | null> {
  const region = getWholeRegion(media.mediaSource, PHOTO_MAX_EDGE);
  const { coefficients, isFound } = await runWithSourceFrame(services, media, region, (frame) => {
    onProgress?.(PHOTO_DECODED_PROGRESS);
    return segmentFrame(services, frame, settings);
  });
  if (!isFound) return null;
  const file = createSegmentationFile({ ...STILL_SAMPLE_TIMES, gridSize: settings.gridSize });
  writeSample(file, 0, coefficients);
  return file;
}

/**
 * Returns a new selection of the subject or the sky of a photo or clip. It shares the stored segmentation of another
 * selection of that kind, if the stack has one. Rejects with the `UserError` `noSubjectFound` if the model finds nothing.
 */
export async function createSegmentedSelection(
  services: AppServices,
  media: EditedMedia,
  kind: SegmentedKind,
  options: TaskOptions = {},
): Promise<Selection> {
  const existing = getSelections(media.editStack).find((other) => other.kind === kind && other.bitmapUri !== null);
  if (existing) return createSelection({ kind, bitmapUri: existing.bitmapUri });
  const settings = await getSettings(services, media.mediaSource, kind);
  const segmentMedia = media.mediaSource.video ? segmentClip : segmentPhoto;
  const file = await runWhileAwake(services.screenLock, () => segmentMedia(services, media, settings, options));
  throwIfAborted(options.signal);
  if (!file) throw new UserError('noSubjectFound');
  return createSelection({ kind, bitmapUri: await writeEditFile(services.fileSystem, 'segmentation', file) });
}
