export const FAKE_PATCH_COLOR = [255, 0, 255];

/** Fills the mask with `FAKE_PATCH_COLOR`. */
export const fakeInpainter = {
  async createPatch({ mask }) {
    const patch = new Uint8Array(mask.length * 4);
    mask.forEach((value, index) => patch.set([...FAKE_PATCH_COLOR, value], index * 4));
    return patch;
  },
};
