import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkReleaseBundle } from '../phoneChecks/bundles';
import { checkAutolinking, checkCodegen, checkNitrogenOutput } from '../phoneChecks/nativeModules';
import { runTool } from '../phoneChecks/runTool';
import { checkKotlinSyntax, checkSwiftSyntax, checkXcodeProject, checkXmlSyntax } from '../phoneChecks/syntax';
import { checkWorkletClosures } from '../phoneChecks/workletClosures';
import { runMain } from './runMain';

/** Each check receives a directory for its temporary files, and throws if it fails. */
const CHECKS: Record<string, (outputDirectory: string) => unknown> = {
  swift: checkSwiftSyntax,
  kotlin: checkKotlinSyntax,
  xml: checkXmlSyntax,
  xcode: checkXcodeProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  nitrogen: checkNitrogenOutput,
  closures: checkWorkletClosures,
  worklets: () => runTool('jest', ['--selectProjects', 'worklets']),
  ios: (outputDirectory) => checkReleaseBundle('ios', outputDirectory),
  android: (outputDirectory) => checkReleaseBundle('android', outputDirectory),
};

runMain(async () => {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'check-phone-'));
  try {
    for (const name of names) {
      if (!(name in CHECKS)) throw new Error(`Expected one of ${Object.keys(CHECKS).join(', ')}, received "${name}"`);
      await CHECKS[name](outputDirectory);
      console.log(`check:phone ${name}: passed`);
    }
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
  return 0;
});
