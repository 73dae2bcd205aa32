import { getLutPath } from '../../src/domain/look';
import { encodeLutFile } from '../../src/domain/lut/lutFile';
import { sampleLut } from '../../src/domain/lut/sampleLut';
import type { AssetDefinition, AssetGenerator } from '../AssetGenerator';
import { LOOK_COLLECTIONS } from './collections';
import { createLookTransform } from './createLookTransform';
import type { LookDefinition } from './LookDefinition';

const LUT_SIZE = 25;

function toAssetDefinition(category: string, look: LookDefinition, isFree: boolean): AssetDefinition {
  const id = `${category}/${look.name.toLowerCase().replaceAll(' ', '_')}`;
  return {
    asset: { id, kind: 'look', category, name: look.name, path: getLutPath(id), premium: !isFree, isBundled: isFree },
    renderFile: async () => new Uint8Array(await encodeLutFile(await sampleLut(LUT_SIZE, createLookTransform(look)))),
  };
}

export const lookGenerator: AssetGenerator = {
  sourceDirectories: ['generators/looks', 'src/domain/lut', 'src/domain/color'],
  listAssets: () =>
    LOOK_COLLECTIONS.flatMap(({ id, looks }) => looks.map((look, index) => toAssetDefinition(id, look, index === 0))),
};
