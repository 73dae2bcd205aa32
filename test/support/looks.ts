import { getAssets } from '../../src/domain/asset';

/** A look that needs both a download and, for export, Pro. */
export const PREMIUM_LOOK = getAssets('look').find((look) => look.premium && !look.isBundled);

export const STARTER_LOOK = getAssets('look').find((look) => !look.premium && look.isBundled);
