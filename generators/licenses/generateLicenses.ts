import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LICENSES_PATH, type License } from '../../src/domain/license';
import { fontGenerator } from '../fonts/fontGenerator';

interface PackageManifest {
  private?: boolean;
  license?: string;
  dependencies?: Record<string, string>;
}

/** Included works that are not dependencies in package.json. */
const OTHER_LICENSES: License[] = [
  {
    name: 'Sample photo',
    identifier: 'CC-BY-4.0',
    text: 'Photo by Aitzol Berasategi, licensed under https://creativecommons.org/licenses/by/4.0/',
  },
  {
    name: 'LibRaw',
    identifier: 'CDDL-1.0',
    text: 'The Android app includes LibRaw, copyright LibRaw LLC, unmodified and under https://spdx.org/licenses/CDDL-1.0. Its source code is available at https://www.libraw.org/download',
  },
  {
    name: 'U²-Net',
    identifier: 'Apache-2.0',
    text: 'The subject model is U²-Net-p by Xuebin Qin and others, converted to TensorFlow Lite, licensed under https://spdx.org/licenses/Apache-2.0',
  },
  {
    name: 'MOSAIC',
    identifier: 'Apache-2.0',
    text: 'The sky model is MOSAIC by Weijun Wang and Andrew Howard, as released by MLCommons, licensed under https://spdx.org/licenses/Apache-2.0',
  },
  {
    name: 'MediaPipe Selfie Segmentation',
    identifier: 'Apache-2.0',
    text: 'The person model is copyright Google LLC, licensed under https://spdx.org/licenses/Apache-2.0',
  },
  {
    name: 'MI-GAN',
    identifier: 'MIT',
    text: 'The eraser runs MI-GAN on the server, copyright Picsart AI Research, licensed under https://spdx.org/licenses/MIT',
  },
];

const FONT_NAMES_BY_PACKAGE = new Map(
  fontGenerator.listAssets().map(({ asset }) => [`@expo-google-fonts/${asset.id}`, `${asset.name} font`]),
);

async function readManifest(directory: string): Promise<PackageManifest> {
  return JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

/** Returns no license for a private package, which is one of this repository's own. */
async function readPackageLicense(name: string): Promise<License | undefined> {
  const directory = path.join('node_modules', name);
  const { private: isPrivate, license: identifier = '' } = await readManifest(directory);
  if (isPrivate) return undefined;
  const fileNames = (await readdir(directory)).filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName));
  const texts = await Promise.all(fileNames.map((fileName) => readFile(path.join(directory, fileName), 'utf8')));
  return {
    name: FONT_NAMES_BY_PACKAGE.get(name) ?? name,
    identifier,
    text: texts.join('\n').trim() || `https://spdx.org/licenses/${identifier}`,
  };
}

/** Writes the licenses of the app's dependencies under `outputDirectory`. */
export async function generateLicenses(outputDirectory: string): Promise<void> {
  const { dependencies = {} } = await readManifest('.');
  const packageLicenses = await Promise.all(Object.keys(dependencies).map(readPackageLicense));
  const licenses = [...OTHER_LICENSES, ...packageLicenses.filter((license) => license !== undefined)];
  await writeFile(path.join(outputDirectory, LICENSES_PATH), `${JSON.stringify(licenses, null, 2)}\n`);
}
