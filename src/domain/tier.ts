export type Tier = 'free' | 'pro';

export const FREE_PHOTO_MAX_EDGE = 2048;

/** Returns the longest edge, in pixels, of a photo that `tier` may export. */
export function getMaxPhotoEdge(tier: Tier): number {
  return tier === 'pro' ? Infinity : FREE_PHOTO_MAX_EDGE;
}
