import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { ApiError } from '@color-grading/contract';
import Piscina from 'piscina';
import type { Config } from '../config';
import type { Inpainter } from './Inpainter';
import type { MiganResult, MiganTask } from './miganWorker';

const MODEL_FILE_NAME = 'migan_pipeline_v2_fp16.onnx';
/** Lowers the workers' priority, so that other requests are answered while every core inpaints. */
const NICE_INCREMENT = 15;

/** Returns a byte that becomes 1 when `signal` aborts. Given `signal` itself, the pool would terminate a busy worker. */
function createAbortFlag(signal: AbortSignal): Uint8Array {
  const flag = new Uint8Array(new SharedArrayBuffer(1)).fill(Number(signal.aborted));
  signal.addEventListener('abort', () => flag.fill(1));
  return flag;
}

/**
 * Runs MI-GAN in worker threads, because inference blocks its thread. They decode and encode too, since large pixel
 * buffers cause long garbage collection pauses in the thread that holds them. A worker starts on demand and then stays.
 */
export function createMiganInpainter(config: Pick<Config, 'MODELS_DIRECTORY' | 'ERASE_WORKER_COUNT'>): Inpainter {
  const modelPath = path.resolve(config.MODELS_DIRECTORY, MODEL_FILE_NAME);
  const threadCount = Math.ceil(availableParallelism() / config.ERASE_WORKER_COUNT);
  // The native library reads the environment of the process, not that of a worker.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const pool = new Piscina<MiganTask, MiganResult>({
    filename: path.join(__dirname, 'miganWorker.ts'),
    execArgv: ['--require', require.resolve('tsx/cjs')],
    minThreads: 0,
    maxThreads: config.ERASE_WORKER_COUNT,
    idleTimeout: Infinity,
    niceIncrement: NICE_INCREMENT,
  });
  return {
    async createPatch(files, signal) {
      if (!existsSync(modelPath))
        throw new ApiError('eraserUnavailable', `${MODEL_FILE_NAME} is missing from MODELS_DIRECTORY`);
      const result = await pool.run({ files, abortFlag: createAbortFlag(signal), modelPath, threadCount });
      if ('error' in result) throw new ApiError(result.error.code, result.error.message);
      return result.png;
    },
  };
}
