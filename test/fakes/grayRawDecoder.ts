import { readFile } from 'node:fs/promises';
import { Float16Array } from '@petamoriken/float16';
import { readRawContainer } from '../../src/domain/raw/rawContainer';
import type { RawDecoder } from '../../src/services/RawDecoder';
import { DNG_SIZE } from '../support/syntheticRaw';

const SCENE_GRAY = 0.09;

/** Decodes the files of `createDng` to a flat gray, one stop under middle gray. Like LibRaw, it refuses JPEG XL. */
export const grayRawDecoder: RawDecoder = {
  async openReader(path) {
    const { variantName } = readRawContainer(new Uint8Array(await readFile(path)).buffer);
    if (variantName === 'JPEG XL DNG') throw new Error('Unsupported file format');
    return {
      ...DNG_SIZE,
      asShotKelvin: 5000,
      decodeRegion: async (_scaledSize, { width, height }, gain) =>
        Float16Array.from({ length: width * height * 4 }, (_, index) => (index % 4 === 3 ? 1 : SCENE_GRAY * gain))
          .buffer,
      close() {},
    };
  },
};
