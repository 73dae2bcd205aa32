import { findAsset, type Asset } from './asset';
import { getAssetIds, type EditChanges, type EditStack } from './editStack/editStack';
import { isFxActive, type FxType } from './editStack/fx';
import { UserError } from './userError';
import type { VideoResolution } from './video/videoExport';

export type Tier = 'free' | 'pro';

export const FREE_PHOTO_MAX_EDGE = 2048;

const FREE_MAX_CLIP_COUNT = 3;
const FREE_MAX_CAPTURE_COUNT = 20;
const PREMIUM_FX_TYPES = ['halation', 'gate', 'leak', 'fisheye', 'prism', 'vhs'] as const;

/** Something that anyone may preview and only a Pro user may export. */
export type PremiumItem = Pick<Asset, 'kind' | 'id' | 'name'> | { kind: 'fx'; id: (typeof PREMIUM_FX_TYPES)[number] };

/** `proExpiresAt` is the ISO date on which the entitlement ends, or null without one. */
export function getTier(proExpiresAt: string | null, nowMs: number): Tier {
  return proExpiresAt !== null && Date.parse(proExpiresAt) > nowMs ? 'pro' : 'free';
}

/** Returns the longest edge, in pixels, of a photo that `tier` may export. */
export function getMaxPhotoEdge(tier: Tier): number {
  return tier === 'pro' ? Infinity : FREE_PHOTO_MAX_EDGE;
}

export function getMaxVideoResolution(tier: Tier): VideoResolution {
  return tier === 'pro' ? 2160 : 1080;
}

/** Returns the number of clips that a timeline of `tier` may hold. */
export function getMaxClipCount(tier: Tier): number {
  return tier === 'pro' ? Infinity : FREE_MAX_CLIP_COUNT;
}

/** Returns the number of captures that `tier` may take in a calendar month. */
export function getMaxCaptureCount(tier: Tier): number {
  return tier === 'pro' ? Infinity : FREE_MAX_CAPTURE_COUNT;
}

function isPremiumAsset(assetId: string | null): boolean {
  return findAsset(assetId)?.premium ?? false;
}

function isPremiumFx(type: FxType): boolean {
  return PREMIUM_FX_TYPES.some((premiumType) => premiumType === type);
}

export function isAssetLocked(tier: Tier, assetId: string): boolean {
  return tier === 'free' && isPremiumAsset(assetId);
}

export function isFxLocked(tier: Tier, type: FxType): boolean {
  return tier === 'free' && isPremiumFx(type);
}

/** Lists, once each, the premium items that `edits` use: whole edit stacks, or parts such as a timeline's shared look. */
export function getPremiumItems(edits: EditChanges[]): PremiumItem[] {
  const assets = [...new Set(edits.flatMap(getAssetIds))].flatMap((id) => findAsset(id) ?? []);
  const clipEdits = edits.flatMap(({ clips = [] }) => clips.map((clip) => clip.editStack));
  const fxTypes = new Set(
    [...edits, ...clipEdits].flatMap(({ fx = [] }) => fx.filter(isFxActive).map(({ type }) => type)),
  );
  return [
    ...assets.filter((asset) => asset.premium).map(({ kind, id, name }) => ({ kind, id, name })),
    ...PREMIUM_FX_TYPES.filter((type) => fxTypes.has(type)).map((id) => ({ kind: 'fx' as const, id })),
  ];
}

export function removePremiumItems(editStack: EditStack): EditStack {
  return {
    ...editStack,
    clips: editStack.clips.map((clip) => ({ ...clip, editStack: removePremiumItems(clip.editStack) })),
    lookId: isPremiumAsset(editStack.lookId) ? null : editStack.lookId,
    fx: editStack.fx.filter(({ type }) => !isPremiumFx(type)),
    layers: editStack.layers.filter((layer) => layer.kind !== 'overlay' || !isPremiumAsset(layer.assetId)),
  };
}

export function isExportAllowed(tier: Tier, items: PremiumItem[]): boolean {
  return tier === 'pro' || items.length === 0;
}

/** Every export job calls this before it renders, so that no caller can skip the Paywall. */
export function assertExportAllowed(tier: Tier, items: PremiumItem[]): void {
  if (isExportAllowed(tier, items)) return;
  const names = items.map((item) => (item.kind === 'fx' ? item.id : item.name));
  throw new UserError('premiumRequired', { names: names.join(', ') });
}

/** A project can be exported without any of its items except its template. */
export function canOmitItems(items: PremiumItem[]): boolean {
  return items.every((item) => item.kind !== 'template');
}
