import { createBrowserServices } from '../../dev/standIns/createBrowserServices';
import { addFileInput } from '../../dev/standIns/fileTransfer';
import { createVideoComposition } from '../../src/domain/composition';
import { parseEditStack } from '../../src/domain/editStack/editStack';
import { limitLongEdge } from '../../src/domain/geometry';
import { openAppServices } from '../../src/jobs/AppServices';
import { importMedia } from '../../src/jobs/importMedia';
import { getVideoProxy } from '../../src/jobs/video/createProxy';
import { SceneReader } from '../../src/jobs/video/SceneReader';
import { getOriginalVideoFile } from '../../src/jobs/video/videoTrack';
import { createRasterImage } from '../../src/render/image';
import { renderPixels } from '../../src/render/offscreen';
import { drawScene } from '../../src/render/scene';

const getInputFile = addFileInput('input');

async function renderGradedFrame(services, project, videoFile) {
  const editStack = parseEditStack({ logTo709: true, adjustments: { exposure: 0.3, contrast: 25, vibrance: 20 } });
  const reader = new SceneReader(services, { getVideoFile: () => videoFile });
  const scene = await reader.readScene(createVideoComposition(project, editStack), 2000 / project.video.frameRate);
  const size = limitLongEdge(project, 1280);
  const pixels = renderPixels({ x: 0, y: 0, ...size }, (canvas) => drawScene(canvas, scene, size));
  reader.close();
  return createRasterImage(pixels, size, 'rgba8').encodeToBase64();
}

openAppServices(createBrowserServices()).then((services) => {
  globalThis.importClip = () => importMedia(services, getInputFile());
  /** Resolves with the same graded frame from the original and from the proxy, as base64 PNG files. */
  globalThis.renderFramePair = async (project) => [
    await renderGradedFrame(services, project, getOriginalVideoFile(services, project)),
    await renderGradedFrame(services, project, await getVideoProxy(services, project)),
  ];
});
