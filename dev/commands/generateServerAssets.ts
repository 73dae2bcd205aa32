import { constants, setPriority } from 'node:os';
import { generateServerAssets } from '../../generators/generateServerAssets';
import { DEV_ENVIRONMENT } from '../../server/dev/devEnvironment';
import { runMain } from './runMain';

runMain(async () => {
  // `npm run dev` runs this beside the bundler, which must not wait for it.
  setPriority(constants.priority.PRIORITY_LOW);
  const outputDirectory = process.env.ASSETS_DIRECTORY ?? DEV_ENVIRONMENT.ASSETS_DIRECTORY;
  const renderedCount = await generateServerAssets(outputDirectory);
  console.log(`The assets in ${outputDirectory} are current (${renderedCount} rendered)`);
  return 0;
});
