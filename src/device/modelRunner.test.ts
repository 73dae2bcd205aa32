import { yieldToEventLoop } from '../domain/async';
import { createModelRunner } from './modelRunner';

/** Like the library's, this model has one output buffer, which every run overwrites. */
function createCopyingRunner() {
  const output = new Float32Array(1);
  async function copyInput([input]) {
    output.set(new Float32Array(input));
    await yieldToEventLoop();
    return [output.buffer];
  }
  const loadModel = jest.fn(async () => ({ inputs: [{ shape: [1, 1] }], run: copyInput }));
  const fileSystem = {
    cacheDirectory: '/cache',
    readBundledBytes: jest.fn(),
    writeBytes: jest.fn(),
    deletePath: jest.fn(),
  };
  return { loadModel, runner: createModelRunner(loadModel, {}, fileSystem) };
}

const runTwice = (runner) =>
  Promise.all([1, 2].map((value) => runner.runModel('a.tflite', Float32Array.of(value).buffer)));

test('overlapping calls each get their own output', async () => {
  const outputs = await runTwice(createCopyingRunner().runner);
  expect(outputs.map((output) => new Float32Array(output)[0])).toEqual([1, 2]);
});

test('a model is loaded once, by file URL', async () => {
  const { loadModel, runner } = createCopyingRunner();
  await runTwice(runner);
  expect(loadModel.mock.calls).toEqual([[{ url: 'file:///cache/a.tflite' }, []]]);
});

test('an input of the wrong length is rejected', async () => {
  await expect(createCopyingRunner().runner.runModel('a.tflite', new ArrayBuffer(8))).rejects.toThrow(
    '4 bytes, received 8',
  );
});
