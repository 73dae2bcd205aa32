import type { Composition } from '../domain/composition';
import type { EditStack } from '../domain/editStack/editStack';
import { isPatchLayer } from '../domain/editStack/patchLayer';
import { getSelections } from '../domain/editStack/stackSelections';
import { getLookInputEncoding, getLutPath, isUserLookId } from '../domain/look';
import type { LookTextures, RenderResources } from '../render/frame';
import { createLutTextures } from '../render/operations/look/lutTextures';
import { decodeImage } from '../render/decodeImage';
import { readEditFile } from '../storage/editFiles';
import { getDocumentPath } from '../storage/files';
import type { AppServices } from './AppServices';
import { loadLayerResources } from './layers/loadLayerResources';
import { loadSelectionTextures } from './selection/loadSelectionTextures';

function readLutFile({ assetStore, fileSystem }: AppServices, lookId: string): Promise<ArrayBuffer> {
  return isUserLookId(lookId)
    ? fileSystem.readBytes(getDocumentPath(fileSystem, getLutPath(lookId)))
    : assetStore.readBytes(lookId);
}

async function loadLook(services: AppServices, lookId: string): Promise<LookTextures> {
  const textures = await services.lutCache.getOrLoad(lookId, async () =>
    createLutTextures(await readLutFile(services, lookId)),
  );
  return { ...textures, inputEncoding: getLookInputEncoding(lookId) };
}

async function loadPatches(
  { fileSystem, patchCache }: AppServices,
  { layers }: EditStack,
): Promise<RenderResources['patches']> {
  const patches: RenderResources['patches'] = {};
  for (const { bitmapUri } of layers.filter(isPatchLayer)) {
    patches[bitmapUri] = await patchCache.getOrLoad(bitmapUri, () =>
      readEditFile(fileSystem, bitmapUri).then((bytes) => decodeImage(bytes, bitmapUri)),
    );
  }
  return patches;
}

/** Does the I/O that `drawFrame` needs for `editStack`. The results are shared, so callers must not dispose them. */
export async function loadRenderResources(services: AppServices, editStack: EditStack): Promise<RenderResources> {
  return {
    ...(await loadLayerResources(services, editStack.layers)),
    look: editStack.lookId === null ? null : await loadLook(services, editStack.lookId),
    patches: await loadPatches(services, editStack),
    selections: await loadSelectionTextures(services, getSelections(editStack)),
  };
}

/** Returns the `resources` of a clip's own edit, with the look that its composition puts over every clip. */
export async function addSharedLook(
  services: AppServices,
  { sharedLook }: Composition,
  resources: RenderResources,
): Promise<RenderResources> {
  if (!sharedLook?.lookId) return resources;
  return {
    ...resources,
    sharedLook: { ...(await loadLook(services, sharedLook.lookId)), strength: sharedLook.lookStrength },
  };
}
