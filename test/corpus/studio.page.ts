import { createBrowserServices } from '../../dev/standIns/createBrowserServices';
import { addFileInput, downloadFile } from '../../dev/standIns/fileTransfer';
import { createTimelineComposition } from '../../src/domain/timeline/timelineComposition';
import { DEFAULT_VIDEO_EXPORT_SETTINGS as settings } from '../../src/domain/video/videoExport';
import { openAppServices } from '../../src/jobs/AppServices';
import { createVideoExportTask } from '../../src/jobs/exportVideo';
import { importMedia } from '../../src/jobs/importMedia';
import { createTimelineStack } from '../support/timelines';

const getInputFile = addFileInput('input');

openAppServices(createBrowserServices()).then((services) => {
  globalThis.importClip = () => importMedia(services, getInputFile());
  globalThis.exportTimeline = async (sources) => {
    const composition = createTimelineComposition(
      createTimelineStack(
        null,
        sources.map((source) => ({ source })),
      ),
    );
    const file = await createVideoExportTask(services, { name: 'reel', composition, settings, tier: 'pro' }).renderFile(
      {},
    );
    await downloadFile(file.path);
  };
});
