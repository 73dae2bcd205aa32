import { getCroppedSize } from '../domain/editStack/crop';
import type { EditStack } from '../domain/editStack/editStack';
import { limitLongEdge } from '../domain/geometry';
import type { SourceImage } from '../render/frame';
import { decodeImage, toSourceImage } from '../render/decodeImage';
import { renderDataUri } from '../render/offscreen';
import type { AppServices } from './AppServices';
import { loadRenderResources } from './loadRenderResources';

const SAMPLE_FRAME_PATH = 'samples/landscape_blue_sky.jpg';

export interface PreviewRequest {
  source: SourceImage;
  editStack: EditStack;
  maxEdge: number;
}

/** Renders an already decoded source with `editStack`, as a data URI for `<Image>`. */
export async function renderPreview(
  services: AppServices,
  { source, editStack, maxEdge }: PreviewRequest,
  signal?: AbortSignal,
): Promise<string> {
  const resources = await loadRenderResources(services, editStack);
  const size = limitLongEdge(getCroppedSize(source.sourceSize, editStack.crop), maxEdge);
  const renderUri = () => services.backgroundRuntime.runWorklet(renderDataUri, { size, source, editStack, resources });
  return services.renderQueue.runTask('interactive', renderUri, signal);
}

/** Loads the bundled photo on which looks are previewed where the user has no image open. */
export async function loadSampleFrame({ fileSystem }: AppServices): Promise<SourceImage> {
  return toSourceImage(decodeImage(await fileSystem.readBundledBytes(SAMPLE_FRAME_PATH), SAMPLE_FRAME_PATH));
}
