/** Runs the TensorFlow Lite models that ship with the app, by their file names. */
export interface ModelRunner {
  hasModel(fileName: string): Promise<boolean>;
  /** Resolves with the model's first output tensor, which the caller owns. Calls may overlap. */
  runModel(fileName: string, input: ArrayBuffer): Promise<ArrayBuffer>;
}
