import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

interface ServerProcess {
  url: string;
  logLines: string[];
  stop(): Promise<void>;
}

/** Runs the production entry point on a free port, with no environment variables other than `environment`. */
export async function startServerProcess(environment: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, '../src/main.ts')], {
    env: { ...environment, NODE_ENV: 'production', PORT: '0', LOG_LEVEL: 'info' },
  });
  const exit = once(child, 'close');
  let errorOutput = '';
  child.stderr.on('data', (chunk: Buffer) => (errorOutput += chunk.toString()));
  const logLines: string[] = [];
  const log = createInterface(child.stdout).on('line', (line) => logLines.push(line));

  await Promise.race([once(log, 'line'), exit]);
  if (logLines.length === 0) throw new Error(`The server exited before listening: ${errorOutput}`);
  const { port } = JSON.parse(logLines[0]) as { port: number };
  return {
    url: `http://127.0.0.1:${port}`,
    logLines,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
