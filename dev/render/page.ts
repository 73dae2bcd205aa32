// The browser side of the render command. It only connects the app's own jobs to file inputs and a download.
import { getAssetCatalog } from '../../src/domain/asset';
import { createVideoComposition } from '../../src/domain/composition';
import { parseEditStack, type EditStack } from '../../src/domain/editStack/editStack';
import { isSegmentedKind } from '../../src/domain/editStack/selection';
import { getSelectionChanges, getSelections } from '../../src/domain/editStack/stackSelections';
import { getUserLookId } from '../../src/domain/look';
import { DEFAULT_PHOTO_EXPORT_SETTINGS, PHOTO_FORMATS, type PhotoFormat } from '../../src/domain/photoExport';
import type { Project } from '../../src/domain/project';
import { getErrorMessage, UserError } from '../../src/domain/userError';
import { DEFAULT_VIDEO_EXPORT_SETTINGS } from '../../src/domain/video/videoExport';
import { createI18n } from '../../src/i18n/createI18n';
import { describeError } from '../../src/i18n/describeError';
import { openAppServices, type AppServices } from '../../src/jobs/AppServices';
import type { ExportTask } from '../../src/jobs/exportFile';
import { createLutExportTask } from '../../src/jobs/exportLut';
import { createPhotoExportTask } from '../../src/jobs/exportPhoto';
import { createVideoExportTask } from '../../src/jobs/exportVideo';
import { importLut } from '../../src/jobs/importLut';
import { importMedia } from '../../src/jobs/importMedia';
import { createSegmentedSelection } from '../../src/jobs/selection/createSegmentedSelection';
import { deleteTemporaryFiles } from '../../src/storage/files';
import { deleteProjects } from '../../src/storage/projectRepository';
import { createBrowserServices } from '../standIns/createBrowserServices';
import { addFileInput, downloadFile } from '../standIns/fileTransfer';
import type { RenderJob } from './renderJob';

const getInputFile = addFileInput('input');
const getLutFile = addFileInput('lut');

function getOutputFormat({ imageCodec }: AppServices, outputPath: string): PhotoFormat {
  const extension = outputPath.slice(outputPath.lastIndexOf('.') + 1).toLowerCase();
  const formats = imageCodec.getEncodableFormats();
  const format = formats.find(
    (candidate) => extension === candidate || extension === PHOTO_FORMATS[candidate].extension,
  );
  if (!format)
    throw new Error(`The extension of outputPath must select ${formats.join(' or ')}, received "${extension}"`);
  return format;
}

/** A clip becomes a video, or its first frame if `outputPath` names an image. */
function createExportTask(
  services: AppServices,
  { outputPath, tier }: RenderJob,
  project: Project,
  editStack: EditStack,
): ExportTask {
  if (outputPath.toLowerCase().endsWith('.cube')) {
    return createLutExportTask(services, {
      project,
      editStack,
      size: 65,
      includesConversion: editStack.logTo709,
      tier,
    });
  }
  if (project.video && outputPath.toLowerCase().endsWith('.mp4')) {
    const composition = createVideoComposition(project, editStack);
    return createVideoExportTask(services, {
      name: project.name,
      composition,
      settings: DEFAULT_VIDEO_EXPORT_SETTINGS,
      tier,
    });
  }
  const settings = { ...DEFAULT_PHOTO_EXPORT_SETTINGS, format: getOutputFormat(services, outputPath) };
  return createPhotoExportTask(services, { project, editStack, settings, tier });
}

/** Runs the models for the Subject and Sky selections of `jobStack`, as adding them in the Editor does. */
async function segmentSelections(services: AppServices, mediaSource: Project, jobStack: EditStack): Promise<EditStack> {
  let editStack = jobStack;
  for (const { id, kind } of getSelections(jobStack)) {
    if (!isSegmentedKind(kind)) continue;
    const { bitmapUri } = await createSegmentedSelection(services, { mediaSource, editStack }, kind);
    editStack = { ...editStack, ...getSelectionChanges(editStack, id, { bitmapUri }) };
  }
  return editStack;
}

async function renderJob(services: AppServices, job: RenderJob): Promise<void> {
  await deleteTemporaryFiles(services.fileSystem);
  const look =
    job.lutPath === undefined
      ? {}
      : { lookId: getUserLookId((await importLut(services, getLutFile())).id, job.lutInputEncoding) };
  const editStack = parseEditStack({ ...job.editStack, ...look });
  const project = await importMedia(services, getInputFile());
  try {
    const source = { ...project, sourceEncoding: job.sourceEncoding ?? project.sourceEncoding };
    const segmentedStack = await segmentSelections(services, source, editStack);
    const file = await createExportTask(services, job, source, segmentedStack).renderFile({});
    await downloadFile(file.path);
  } finally {
    await deleteProjects(services, [project.id]);
  }
}

// The command runs without a server: `serveGeneratedAssets` provides the files that the app would download.
const getCatalog = () => getAssetCatalog().map((asset) => ({ ...asset, isBundled: true }));

void openAppServices(createBrowserServices(), getCatalog).then((services) => {
  const { t } = createI18n(['en']);
  globalThis.runRenderJob = (job) =>
    renderJob(services, job).then(
      () => null,
      (error: unknown) => (error instanceof UserError ? describeError(t, error) : getErrorMessage(error)),
    );
});
