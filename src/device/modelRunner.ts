import type * as NativeFs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { loadTensorflowModel, TfliteModel } from 'react-native-fast-tflite';
import { AsyncCache } from '../domain/AsyncCache';
import type { FileSystem } from '../services/FileSystem';
import type { ModelRunner } from '../services/ModelRunner';
import { toFileUri } from './fileSystem';

export function createModelRunner(
  loadModel: typeof loadTensorflowModel,
  nativeFs: typeof NativeFs,
  fileSystem: FileSystem,
): ModelRunner {
  // An interpreter holds tens of megabytes, so only the latest one stays loaded.
  const models = new AsyncCache<TfliteModel>(1);
  let previousRun: Promise<unknown> = Promise.resolve();

  // The library loads only URLs, and a file inside an APK has none.
  async function loadBundledModel(fileName: string): Promise<TfliteModel> {
    const path = `${fileSystem.cacheDirectory}/${fileName}`;
    await fileSystem.writeBytes(path, await fileSystem.readBundledBytes(`models/${fileName}`));
    try {
      return await loadModel({ url: toFileUri(path) }, []);
    } finally {
      await fileSystem.deletePath(path);
    }
  }

  async function runInference(fileName: string, input: ArrayBuffer): Promise<ArrayBuffer> {
    const model = await models.getOrLoad(fileName, () => loadBundledModel(fileName));
    const byteCount = model.inputs[0].shape.reduce(
      (product, length) => product * length,
      Float32Array.BYTES_PER_ELEMENT,
    );
    if (input.byteLength !== byteCount)
      throw new Error(`${fileName} requires an input of ${byteCount} bytes, received ${input.byteLength}`);
    const [output] = await model.run([input]);
    // The library overwrites its output buffer on the next run.
    return output.slice(0);
  }

  return {
    hasModel: (fileName) =>
      Platform.OS === 'android'
        ? nativeFs.existsAssets(`models/${fileName}`)
        : nativeFs.exists(`${String(nativeFs.MainBundlePath)}/assets/models/${fileName}`),
    runModel(fileName, input) {
      // An interpreter is not thread-safe, and the library runs each call on a thread pool.
      const run = Promise.allSettled([previousRun]).then(() => runInference(fileName, input));
      previousRun = run;
      return run;
    },
  };
}
