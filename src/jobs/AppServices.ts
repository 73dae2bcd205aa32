import { AsyncCache } from '../domain/AsyncCache';
import type { Lut } from '../domain/lut/lut';
import type { LutTexture } from '../render/frame';
import type { Services } from '../services/Services';
import { deleteTemporaryFiles } from '../storage/files';
import { openDatabase } from '../storage/openDatabase';
import type { Storage } from '../storage/Storage';
import { RenderQueue } from './RenderQueue';

const LUT_CACHE_CAPACITY = 24;

/** The phone's services together with the long-lived objects that the app builds on them. Every job takes it. */
export interface AppServices extends Services, Storage {
  lutCache: AsyncCache<Lut<LutTexture>>;
  renderQueue: RenderQueue;
}

export async function openAppServices(services: Services): Promise<AppServices> {
  const [database] = await Promise.all([openDatabase(services), deleteTemporaryFiles(services.fileSystem)]);
  return {
    ...services,
    database,
    lutCache: new AsyncCache(LUT_CACHE_CAPACITY),
    renderQueue: new RenderQueue(),
  };
}
