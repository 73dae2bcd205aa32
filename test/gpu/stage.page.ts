import { evaluateStage } from '../support/evaluateStage';

globalThis.evaluateColors = (stage, colors) => colors.map((color) => evaluateStage(stage, color));
