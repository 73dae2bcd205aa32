import { existsSync } from 'node:fs';
import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { encodeAudioFile } from '../../generators/audio/encodeAudioFile';
import { STARTER_CATALOG } from '../../generators/audio/starterCatalog';
import { writeOutputFile } from '../../generators/writeOutputFile';
import { runMain } from './runMain';

runMain(async () => {
  const outputDirectory = process.argv.at(2);
  if (!outputDirectory) throw new Error('Usage: npm run generate:music -- DIRECTORY');
  // `npm run dev` runs this beside the bundler, which must not wait for it.
  setPriority(constants.priority.PRIORITY_LOW);
  for (const entry of STARTER_CATALOG) {
    const filePath = path.join(outputDirectory, entry.kind, `${entry.title}.m4a`);
    if (!existsSync(filePath)) await writeOutputFile(filePath, new Uint8Array(await encodeAudioFile(entry)));
  }
  return 0;
});
