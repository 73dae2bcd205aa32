import type { EditStack } from '../domain/editStack/editStack';
import { getSelections } from '../domain/editStack/stackSelections';
import { getLookInputEncoding, getLutPath, isUserLookId } from '../domain/look';
import type { RenderResources } from '../render/frame';
import { createLutTextures } from '../render/operations/look/lutTextures';
import { getDocumentPath } from '../storage/files';
import type { AppServices } from './AppServices';
import { loadSelectionTextures } from './selection/loadSelectionTextures';

function readLutFile({ assetStore, fileSystem }: AppServices, lookId: string): Promise<ArrayBuffer> {
  return isUserLookId(lookId)
    ? fileSystem.readBytes(getDocumentPath(fileSystem, getLutPath(lookId)))
    : assetStore.readBytes(lookId);
}

async function loadLook(services: AppServices, lookId: string): Promise<RenderResources['look']> {
  const textures = await services.lutCache.getOrLoad(lookId, async () =>
    createLutTextures(await readLutFile(services, lookId)),
  );
  return { ...textures, inputEncoding: getLookInputEncoding(lookId) };
}

/** Does the I/O that `drawFrame` needs for `editStack`. The results are shared, so callers must not dispose them. */
export async function loadRenderResources(services: AppServices, editStack: EditStack): Promise<RenderResources> {
  return {
    look: editStack.lookId === null ? null : await loadLook(services, editStack.lookId),
    selections: await loadSelectionTextures(services, getSelections(editStack)),
  };
}
