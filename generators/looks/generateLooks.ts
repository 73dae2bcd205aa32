import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getLutPath, type Look } from '../../src/domain/look';
import { encodeLutFile } from '../../src/domain/lut/lutFile';
import { sampleLut } from '../../src/domain/lut/sampleLut';
import { applyLookDefinition } from './applyLookDefinition';
import { LOOK_DEFINITIONS, type LookDefinition } from './lookDefinitions';

const LUT_SIZE = 25;

function toLook({ collection, name }: LookDefinition): Look {
  return { id: `${collection}/${name.toLowerCase()}`, collection, name, premium: false, source: 'builtin' };
}

/** Writes each look's LUT, and the catalog that lists them, under `outputDirectory`. */
export async function generateLooks(outputDirectory: string): Promise<void> {
  for (const definition of LOOK_DEFINITIONS) {
    const lutPath = path.join(outputDirectory, getLutPath(toLook(definition).id));
    const lut = sampleLut(LUT_SIZE, (color) => applyLookDefinition(definition, color));
    await mkdir(path.dirname(lutPath), { recursive: true });
    await writeFile(lutPath, new Uint8Array(await encodeLutFile(lut)));
  }
  await writeFile(
    path.join(outputDirectory, 'looks/catalog.json'),
    `${JSON.stringify(LOOK_DEFINITIONS.map(toLook), null, 2)}\n`,
  );
}
