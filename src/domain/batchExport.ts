import type { Composition } from './composition';
import type { EditStack } from './editStack/editStack';
import { getContainScale, scaleSize, type Size } from './geometry';
import type { Project } from './project';
import { createProjectComposition } from './projectComposition';

/** The largest size of each preset. `original` keeps each project's own shape and resolution. */
export const BATCH_PRESET_SIZES = {
  portrait: { width: 1080, height: 1350 },
  story: { width: 1080, height: 1920 },
  original: null,
};

export const BATCH_BORDERS = ['none', 'white', 'black'] as const;

/** The narrowest side of a border, as a fraction of the short edge of the output. */
const BORDER_FRACTION = 0.04;

export interface BatchSettings {
  preset: keyof typeof BATCH_PRESET_SIZES;
  border: (typeof BATCH_BORDERS)[number];
  omitsPremiumItems: boolean;
}

export interface ExportJob {
  id: string;
  projectId: string;
  projectName: string;
  settings: BatchSettings;
  state: 'queued' | 'rendering' | 'done' | 'failed' | 'cancelled';
  /** What the user is told about a failure. */
  error: string | null;
}

export function isJobPending({ state }: ExportJob): boolean {
  return state === 'queued' || state === 'rendering';
}

/** Returns the size of the picture inside the border of an output of `outputSize`. */
function getBorderedSize(pictureSize: Size, outputSize: Size): Size {
  const margin = 2 * BORDER_FRACTION * Math.min(outputSize.width, outputSize.height);
  return scaleSize(
    pictureSize,
    getContainScale(pictureSize, { width: outputSize.width - margin, height: outputSize.height - margin }),
  );
}

/** Fits the composition of one photo or clip to a preset: cropped to fill it, or whole inside a border. Never upscales. */
export function frameComposition(composition: Composition, { preset, border }: BatchSettings): Composition {
  const presetSize = BATCH_PRESET_SIZES[preset] ?? composition.size;
  const pictureSize = border === 'none' ? presetSize : getBorderedSize(composition.size, presetSize);
  const width = pictureSize.width / presetSize.width;
  const height = pictureSize.height / presetSize.height;
  return {
    ...composition,
    size: scaleSize(presetSize, Math.min(1, getContainScale(pictureSize, composition.size))),
    backgroundColor: border === 'none' ? undefined : border,
    clips: composition.clips.map((clip) => ({
      ...clip,
      bounds: { x: (1 - width) / 2, y: (1 - height) / 2, width, height },
    })),
  };
}

/** Returns what a batch exports for a project. A timeline or a template keeps its own format. */
export function createBatchComposition(project: Project, editStack: EditStack, settings: BatchSettings): Composition {
  const composition = createProjectComposition(project, editStack);
  return project.sourceUri === '' ? composition : frameComposition(composition, settings);
}
