import { differenceCiede2000, lab65, oklch } from 'culori';
import sharp from 'sharp';
import { LOOK_COLLECTIONS } from '../../generators/looks/collections';
import { createLookTransform } from '../../generators/looks/createLookTransform';
import { getCorpusPath, listCorpusFiles } from './corpus';

const SAMPLE_GRID_SIZE = 8;
const PATCH_GRID_SIZE = 40;

/** A model-labelled point of lit skin in each portrait, in fractions of the photo. */
const SKIN_POINTS = {
  portrait_astronaut: [0.44, 0.19],
  portrait_brown_skin_man: [0.47, 0.26],
  portrait_dark_skin_woman: [0.62, 0.27],
  portrait_fair_skin_red_hair: [0.41, 0.5],
  portrait_golden_hour: [0.49, 0.25],
  portrait_medium_skin_man: [0.46, 0.2],
};

const getCiede2000 = differenceCiede2000();
const toRgb = ([r, g, b]) => ({ mode: 'rgb', r, g, b });

const LOOKS = LOOK_COLLECTIONS.flatMap(({ isStylized, looks }) =>
  looks.map((look) => ({ name: look.name, isStylized, transform: createLookTransform(look) })),
);

async function readColorGrid(fileName, gridSize, kernel) {
  const photo = sharp(getCorpusPath(`photos/${fileName}`)).rotate();
  const data = await photo.resize(gridSize, gridSize, { fit: 'fill', kernel }).raw().toBuffer();
  return Array.from({ length: gridSize ** 2 }, (_value, index) =>
    [0, 1, 2].map((channel) => data[index * 3 + channel] / 255),
  );
}

/** Returns the mean CIEDE2000 between each pair of looks, over a grid of pixels from every photo. */
export async function measureLookDistances() {
  const grids = await Promise.all(
    listCorpusFiles('photos').map((name) => readColorGrid(name, SAMPLE_GRID_SIZE, 'nearest')),
  );
  const colors = grids.flat();
  const results = LOOKS.map(({ name, transform }) => ({
    name,
    labs: colors.map((color) => lab65(toRgb(transform(color)))),
  }));
  return results.flatMap((first, firstIndex) =>
    results.slice(firstIndex + 1).map((second) => ({
      names: [first.name, second.name],
      distance: first.labs.reduce((sum, lab, index) => sum + getCiede2000(lab, second.labs[index]), 0) / colors.length,
    })),
  );
}

/** Returns each portrait's skin in OKLCh, before and after each look that is not stylized. */
export async function measureSkinTones() {
  const tones = [];
  for (const [photoName, point] of Object.entries(SKIN_POINTS)) {
    const [x, y] = point.map((fraction) => Math.floor(fraction * PATCH_GRID_SIZE));
    const color = (await readColorGrid(`${photoName}.jpg`, PATCH_GRID_SIZE, 'cubic'))[y * PATCH_GRID_SIZE + x];
    for (const { name, transform } of LOOKS.filter((look) => !look.isStylized)) {
      tones.push({ name, photoName, before: oklch(toRgb(color)), after: oklch(toRgb(transform(color))) });
    }
  }
  return tones;
}
