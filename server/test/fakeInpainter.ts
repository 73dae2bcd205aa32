import { renderPatch } from '../src/erase/renderPatch';

export const FAKE_PATCH_COLOR = [255, 0, 255];

export async function fillWithFakeColor({ mask }) {
  const patch = new Uint8Array(mask.length * 4);
  mask.forEach((value, index) => patch.set([...FAKE_PATCH_COLOR, value], index * 4));
  return patch;
}

export const fakeInpainter = { createPatch: (files) => renderPatch(files, fillWithFakeColor) };
