import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

export function getCorpusPath(relativePath) {
  if (!process.env.CORPUS_DIRECTORY)
    throw new Error('Set CORPUS_DIRECTORY to the corpus that docs/development.md describes');
  return path.resolve(process.env.CORPUS_DIRECTORY, relativePath);
}

export function listCorpusFiles(directory) {
  return readdirSync(getCorpusPath(directory));
}

/** Runs a reference program and returns its standard output. */
export function runProgram(command, args) {
  return execFileSync(command, args, { maxBuffer: 2 ** 30, stdio: 'pipe' });
}
