import { readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import type { Point } from '../../../src/domain/geometry';

/** The file of measurements to which each stock is fitted. */
export const DATASHEET_NAMES = {
  portrait400: 'kodak_portra_400',
  vivid100: 'kodak_ektar_100',
  warm200: 'kodak_gold_200',
  pastel400: 'fuji_pro_400h',
  everyday400: 'fuji_superia_xtra_400',
  daylight250: 'kodak_5207',
  tungsten500: 'kodak_5219',
  slide50: 'fuji_velvia_50',
  slide64: 'kodachrome_64',
  panchromatic400: 'kodak_trix_400',
  cinemaPrint: 'kodak_2383',
  paper: 'kodak_endura_premier',
};

export type StockId = keyof typeof DATASHEET_NAMES;

const samplesSchema = v.pipe(
  v.record(v.string(), v.number()),
  v.transform((samples): Point[] => Object.entries(samples).map(([x, y]) => ({ x: Number(x), y }))),
  v.sortItems((first, second) => first.x - second.x),
);

/** Each array has one entry per layer. Spectra are sampled by wavelength in nanometers. */
const datasheetSchema = v.object({
  sensiometric_curve: v.array(samplesSchema),
  exposure_base: v.optional(v.number(), 10),
  log_sensitivity: v.array(samplesSchema),
  spectral_density: v.optional(v.array(samplesSchema)),
});

export interface Datasheet {
  /** Density by log10 exposure. */
  curves: Point[][];
  logSensitivities: Point[][];
  dyeSpectra?: Point[][];
}

/** Black-and-white film is modeled as three equal layers. */
function toThreeLayers(layers: Point[][]): Point[][] {
  return layers.length === 1 ? [layers[0], layers[0], layers[0]] : layers;
}

export function readDatasheet(directory: string, name: string): Datasheet {
  const file = v.parse(datasheetSchema, JSON.parse(readFileSync(path.join(directory, `${name}.json`), 'utf8')));
  const exposureScale = Math.log10(file.exposure_base);
  return {
    curves: toThreeLayers(file.sensiometric_curve).map((points) =>
      points.map(({ x, y }) => ({ x: x * exposureScale, y })),
    ),
    logSensitivities: toThreeLayers(file.log_sensitivity),
    dyeSpectra: file.spectral_density,
  };
}
