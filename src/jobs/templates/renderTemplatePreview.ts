import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { getCoverScale, limitLongEdge, toFractionRect, type Rect, type Size } from '../../domain/geometry';
import type { Project } from '../../domain/project';
import { decodeImage, toSourceImage } from '../../render/decodeImage';
import { NO_RENDER_RESOURCES, type SourceImage } from '../../render/frame';
import { renderSceneUri } from '../../render/offscreen';
import type { SceneClip } from '../../render/scene';
import type { AppServices } from '../AppServices';
import { loadLayerResources } from '../layers/loadLayerResources';
import { getProjectThumbnail } from '../projectThumbnail';
import { loadSampleFrame } from '../renderPreview';
import { loadTemplate } from './createTemplateProject';

const PREVIEW_MAX_EDGE = 800;

/** Returns the thumbnails of `projects`, or the bundled sample photo if there are none. */
export async function loadPreviewSources(
  services: AppServices,
  projects: Project[],
  signal: AbortSignal,
): Promise<SourceImage[]> {
  async function loadThumbnail(project: Project): Promise<SourceImage> {
    const path = await getProjectThumbnail(services, project, { signal });
    return toSourceImage(decodeImage(await services.fileSystem.readBytes(path), path));
  }
  // The Library reports a project whose thumbnail fails. It must not take the templates with it.
  const results = await Promise.allSettled(projects.map(loadThumbnail));
  const sources = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  return sources.length > 0 ? sources : [await loadSampleFrame(services)];
}

function createSlotClip(source: SourceImage, slot: Rect, templateSize: Size): SceneClip {
  const scale = getCoverScale(source.sourceSize, slot);
  const width = source.sourceSize.width * scale;
  const height = source.sourceSize.height * scale;
  const frameRect = { x: slot.x + (slot.width - width) / 2, y: slot.y + (slot.height - height) / 2, width, height };
  return {
    source,
    editStack: NEUTRAL_EDIT_STACK,
    resources: NO_RENDER_RESOURCES,
    frameBounds: toFractionRect(frameRect, templateSize),
    visibleBounds: toFractionRect(slot, templateSize),
  };
}

/** Renders a template, with `sources` repeated through its slots, as a data URI for `<Image>`. */
export async function renderTemplatePreview(
  services: AppServices,
  templateId: string,
  sources: SourceImage[],
  signal: AbortSignal,
): Promise<string> {
  const { template, layers } = await loadTemplate(services, templateId);
  const resources = await loadLayerResources(services, [...template.labels, ...layers]);
  const clips = template.slots.map((slot, index) =>
    createSlotClip(sources[index % sources.length], slot, template.size),
  );
  const scene = { timeMs: 0, clips, graphics: { template, layers, resources } };
  const size = limitLongEdge(template.size, PREVIEW_MAX_EDGE);
  return services.renderQueue.runTask(
    'thumbnail',
    () => services.backgroundRuntime.runWorklet(renderSceneUri, scene, size),
    signal,
  );
}
