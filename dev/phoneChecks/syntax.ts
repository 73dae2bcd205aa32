import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PBXBuildFile, XcodeProject } from '@bacons/xcode';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { getErrorMessage } from '../../src/domain/userError';
import { runTool } from './runTool';

/** Returns the files that match `patterns`, except ignored and generated ones. */
function listSourceFiles(...patterns: string[]): string[] {
  const output = runTool('git', [
    'ls-files',
    '--cached',
    '--others',
    '--exclude-standard',
    ...patterns,
    ':!*/nitrogen/generated/*',
  ]);
  return output.trim().split('\n');
}

/** Fails on any node that tree-sitter's grammar for `language` cannot parse. */
function checkGrammar(language: string, pattern: string): void {
  const rule = JSON.stringify({ id: 'syntax-error', language, severity: 'error', rule: { kind: 'ERROR' } });
  runTool('ast-grep', ['scan', '--inline-rules', rule, ...listSourceFiles(pattern)]);
}

export function checkSwiftSyntax(): void {
  checkGrammar('Swift', '*.swift');
}

export function checkKotlinSyntax(): void {
  checkGrammar('Kotlin', '*.kt');
}

export function checkXmlSyntax(): void {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  for (const file of listSourceFiles(
    '*.xml',
    '*.plist',
    '*.xcprivacy',
    '*.storyboard',
    '*.entitlements',
    '*.xcscheme',
  )) {
    try {
      parser.parseFromString(readFileSync(file, 'utf8'), 'text/xml');
    } catch (error) {
      throw new Error(`${file}: ${getErrorMessage(error)}`, { cause: error });
    }
  }
}

/** Parses the Xcode project and checks that a target compiles each Swift file under `ios`. */
export function checkXcodeProject(): void {
  const project = XcodeProject.open('ios/ColorGrading.xcodeproj/project.pbxproj');
  const builtNames = [...project.values()]
    .filter((object) => PBXBuildFile.is(object))
    .map((file) => String(file.props.fileRef?.getDisplayName()));
  const missingFiles = listSourceFiles('ios/*.swift').filter((file) => !builtNames.includes(path.basename(file)));
  if (missingFiles.length > 0) throw new Error(`No Xcode target compiles ${missingFiles.join(', ')}`);
}
