import { PERSON_MODEL } from '../../src/domain/segmentation/models';

/** Has only the person model, which selects the pixels whose red is above half. */
export const brightnessModelRunner = {
  hasModel: async (fileName) => fileName === PERSON_MODEL.fileName,
  async runModel(_fileName, input) {
    const redValues = new Float32Array(input).filter((_value, index) => index % 3 === 0);
    return redValues.map((red) => (red > 0.5 ? 1 : 0)).buffer;
  },
};
