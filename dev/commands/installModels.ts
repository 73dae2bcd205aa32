import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { writeOutputFile } from '../../generators/writeOutputFile';
import { PERSON_MODEL, SKY_MODEL, SUBJECT_MODEL } from '../../src/domain/segmentation/models';
import { downloadMissingModels } from '../models/downloadModels';
import manifest from '../models/manifest.json';
import { runMain } from './runMain';

/** Both phone builds bundle all of `assets`. */
const BUNDLED_MODELS_DIRECTORY = 'assets/models';

runMain(async () => {
  const modelsDirectory = process.env.MODELS_DIRECTORY ?? 'models';
  await downloadMissingModels(manifest, modelsDirectory);
  const phoneModelPaths = [
    path.join(modelsDirectory, SUBJECT_MODEL.fileName),
    path.join(modelsDirectory, SKY_MODEL.fileName),
    path.join('node_modules/@mediapipe/selfie_segmentation', PERSON_MODEL.fileName),
  ];
  for (const modelPath of phoneModelPaths) {
    await writeOutputFile(path.join(BUNDLED_MODELS_DIRECTORY, path.basename(modelPath)), await readFile(modelPath));
  }
  return 0;
});
