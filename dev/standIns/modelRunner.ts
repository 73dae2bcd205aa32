import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor, type CompiledModel } from '@litertjs/core';
import { AsyncCache } from '../../src/domain/AsyncCache';
import { PERSON_MODEL } from '../../src/domain/segmentation/models';
import type { ModelRunner } from '../../src/services/ModelRunner';

const models = new AsyncCache<CompiledModel>(Infinity);

function getModelUrl(fileName: string): string {
  return `${fileName === PERSON_MODEL.fileName ? '/vendor/@mediapipe/selfie_segmentation' : '/models'}/${fileName}`;
}

async function loadModel(fileName: string): Promise<CompiledModel> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/vendor/@litertjs/core/wasm/'));
  return loadAndCompile(getModelUrl(fileName), { accelerator: 'wasm' });
}

/** Runs the phone's model files in WebAssembly. */
export const browserModelRunner: ModelRunner = {
  hasModel: async (fileName) => (await fetch(getModelUrl(fileName), { method: 'HEAD' })).ok,
  async runModel(fileName, input) {
    const model = await models.getOrLoad(fileName, () => loadModel(fileName));
    const inputTensor = new Tensor(new Float32Array(input), model.getInputDetails()[0].shape);
    const outputs = await model.run(inputTensor);
    const { buffer } = outputs[0].toTypedArray().slice();
    for (const tensor of [inputTensor, ...outputs]) tensor.delete();
    return buffer;
  },
};
