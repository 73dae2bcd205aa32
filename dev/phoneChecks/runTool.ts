import { spawnSync } from 'node:child_process';

const MAX_OUTPUT_BYTE_COUNT = 256 * 1024 * 1024;

/** Runs `command` and returns its standard output. Throws with all of its output unless it exits with status 0. */
export function runTool(command: string, args: string[], workingDirectory?: string): string {
  const result = spawnSync(command, args, {
    cwd: workingDirectory,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
  if (result.error) throw new Error(`Cannot run ${command}, which must be on PATH: ${result.error.message}`);
  if (result.status !== 0)
    throw new Error(`${command} exited with status ${String(result.status)}:\n${result.stdout}${result.stderr}`);
  return result.stdout;
}
