import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runTool } from './runTool';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'generators', 'server', 'test'];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** Builds the release bundle, checks that it holds no development code, and compiles it to Hermes bytecode. */
export function checkReleaseBundle(platform: 'ios' | 'android', outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const outputArguments = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  runTool('react-native', [
    'bundle',
    '--entry-file',
    'index.js',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    ...outputArguments,
  ]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_DIRECTORIES.includes(path.relative('.', source).split(path.sep)[0]),
  );
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}`);

  runTool(HERMESC_PATH, ['-emit-binary', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
}
