import * as v from 'valibot';
import { defineEndpoint, emptySchema } from './endpoint';

/** The first segment of every asset's path on the server. */
export const ASSETS_PREFIX = 'assets';
export const MANIFEST_FILE_NAME = 'manifest.json';

const manifestEntrySchema = v.object({
  id: v.string(),
  kind: v.picklist(['look', 'overlay', 'font', 'template']),
  category: v.string(),
  /** Relative to the server's address, for example `assets/overlays/fog/fog_03.png`. */
  path: v.string(),
  premium: v.boolean(),
  sha256: v.string(),
  byteCount: v.number(),
});

export type ManifestEntry = v.InferOutput<typeof manifestEntrySchema>;

export const manifestEndpoint = defineEndpoint(
  'get',
  `/${ASSETS_PREFIX}/${MANIFEST_FILE_NAME}`,
  emptySchema,
  v.object({ assets: v.array(manifestEntrySchema) }),
);
