import { readdirSync } from 'node:fs';
import path from 'node:path';
import { runTool } from './runTool';

interface AutolinkingConfig {
  dependencies: Partial<Record<string, { platforms: Record<'ios' | 'android', unknown> }>>;
}

function getModuleNames(): string[] {
  return readdirSync('modules', { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

export function checkAutolinking(): void {
  const { dependencies } = JSON.parse(runTool('react-native', ['config'])) as AutolinkingConfig;
  for (const name of getModuleNames()) {
    const platforms = dependencies[name]?.platforms;
    if (!platforms?.ios || !platforms.android) throw new Error(`modules/${name} is not autolinked on both platforms`);
  }
}

export function checkCodegen(outputDirectory: string): void {
  runTool('react-native', ['codegen', '--platform', 'all', '--outputPath', path.join(outputDirectory, 'codegen')]);
}

/** Checks that the committed bindings equal what `nitrogen` generates from the current specs. */
export function checkNitrogenOutput(outputDirectory: string): void {
  for (const name of getModuleNames()) {
    const expectedDirectory = path.join(outputDirectory, name);
    runTool('nitrogen', ['--out', expectedDirectory], `modules/${name}`);
    runTool('git', [
      'diff',
      '--no-index',
      '--stat',
      '--exit-code',
      `modules/${name}/nitrogen/generated`,
      expectedDirectory,
    ]);
  }
}
