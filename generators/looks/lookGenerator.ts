import { getLutPath } from '../../src/domain/look';
import { encodeLutFile } from '../../src/domain/lut/lutFile';
import { sampleLut } from '../../src/domain/lut/sampleLut';
import type { AssetDefinition, AssetGenerator } from '../AssetGenerator';
import { applyLookDefinition } from './applyLookDefinition';
import { LOOK_DEFINITIONS, type LookDefinition } from './lookDefinitions';

const LUT_SIZE = 25;

function toAssetDefinition(look: LookDefinition): AssetDefinition {
  const { collection: category, name, premium = false } = look;
  const id = `${category}/${name.toLowerCase()}`;
  return {
    asset: { id, kind: 'look', category, name, path: getLutPath(id), premium, isBundled: !premium },
    async renderFile() {
      const lut = sampleLut(LUT_SIZE, (color) => applyLookDefinition(look, color));
      return new Uint8Array(await encodeLutFile(lut));
    },
  };
}

export const lookGenerator: AssetGenerator = {
  sourceDirectories: ['generators/looks', 'src/domain/lut'],
  listAssets: () => LOOK_DEFINITIONS.map(toAssetDefinition),
};
