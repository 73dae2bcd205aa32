import { scaleSize, type Size } from '../../domain/geometry';
import { fitCoefficients } from '../../domain/segmentation/guidedFilter';
import type { SegmentationModel } from '../../domain/segmentation/models';
import { createInputTensor, getSelectedFraction, parseOutputTensor } from '../../domain/segmentation/tensors';
import { readDisplayPixels, readSignalPixels, type SourceFrame } from '../../render/analysis/sourcePixels';
import type { AppServices } from '../AppServices';

const MIN_SELECTED_FRACTION = 0.01;

/** A model, and the grid of the guided filter that refines its output. */
export interface SegmentationSettings {
  model: SegmentationModel;
  gridSize: Size;
  /** The pixels that the filter reads per side of a cell. */
  cellEdge: number;
  /** See `fitCoefficients`. A coarse grid's windows are wide already. */
  allowsWideFit?: boolean;
}

export interface FrameSegmentation {
  coefficients: Float32Array;
  isFound: boolean;
}

export function readModelInput(frame: SourceFrame, model: SegmentationModel): ArrayBuffer {
  'worklet';
  return createInputTensor(model, new Uint8Array(readDisplayPixels(frame, { width: model.edge, height: model.edge })));
}

export function refineModelOutput(
  frame: SourceFrame,
  { model, gridSize, cellEdge, allowsWideFit }: SegmentationSettings,
  output: ArrayBuffer,
): { buffer: ArrayBuffer; isFound: boolean } {
  'worklet';
  const probabilities = parseOutputTensor(model, output);
  const pixels = new Uint8Array(readSignalPixels(frame, scaleSize(gridSize, cellEdge)));
  const { buffer } = fitCoefficients({ pixels, gridSize, cellEdge }, probabilities, allowsWideFit);
  return { buffer, isFound: getSelectedFraction(probabilities) >= MIN_SELECTED_FRACTION };
}

/** The pixel loops run on the background runtime, because Hermes takes up to seconds for them. */
export async function segmentFrame(
  { backgroundRuntime, modelRunner }: AppServices,
  frame: SourceFrame,
  settings: SegmentationSettings,
): Promise<FrameSegmentation> {
  const input = await backgroundRuntime.runWorklet(readModelInput, frame, settings.model);
  const output = await modelRunner.runModel(settings.model.fileName, input);
  const { buffer, isFound } = await backgroundRuntime.runWorklet(refineModelOutput, frame, settings, output);
  return { coefficients: new Float32Array(buffer), isFound };
}
