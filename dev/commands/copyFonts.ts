import path from 'node:path';
import { fontGenerator } from '../../generators/fonts/fontGenerator';
import { writeOutputFile } from '../../generators/writeOutputFile';
import { runMain } from './runMain';

// The fonts are not committed. `npm ci` copies them from their packages to the directory that the builds bundle.
runMain(async () => {
  for (const { asset, renderFile } of fontGenerator.listAssets()) {
    await writeOutputFile(path.join('assets', asset.path), await renderFile());
  }
  return 0;
});
