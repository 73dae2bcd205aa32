import sharp from 'sharp';

/** An edit that renders a selection as white on dark gray. Curves flatten the image to a gray, which the mask brightens. */
export function createMatteEdit(selection) {
  const gray = 0.25;
  return {
    curves: {
      rgb: [
        { x: 0, y: gray },
        { x: 1, y: gray },
      ],
    },
    masks: [{ ...selection, adjustments: { exposure: 4.2 } }],
  };
}

/** Returns whether each pixel is brighter than middle gray. In a matte, that is a coverage above one half. */
export async function readBinaryMask(input) {
  return Array.from(await sharp(input).extractChannel(0).raw().toBuffer(), (code) => code > 127);
}

export function getIntersectionOverUnion(first, second) {
  const intersection = first.filter((isSelected, index) => isSelected && second[index]).length;
  return intersection / first.filter((isSelected, index) => isSelected || second[index]).length;
}
