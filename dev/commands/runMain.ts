import { getErrorMessage } from '../../src/domain/userError';

/** Runs a command and exits with the status that it returns, which also stops any server that it started. */
export function runMain(runCommand: () => Promise<number>): void {
  runCommand().then(
    (exitStatus) => process.exit(exitStatus),
    (error: unknown) => {
      console.error(getErrorMessage(error));
      process.exit(1);
    },
  );
}
