import type { Vector3 } from '../color/matrix';

/** A model takes the frame stretched to a square of `edge` pixels, as `(rgb - mean) / deviation` with `rgb` from 0 to 1. */
export interface SegmentationModel {
  fileName: string;
  edge: number;
  mean: Vector3;
  deviation: Vector3;
  /** The selected class, if the output is an int32 class per pixel instead of a float32 probability. */
  classIndex?: number;
}

export const SUBJECT_MODEL: SegmentationModel = {
  fileName: 'u2netp_320x320_float16_quant.tflite',
  edge: 320,
  mean: [0.485, 0.456, 0.406],
  deviation: [0.229, 0.224, 0.225],
};

export const SKY_MODEL: SegmentationModel = {
  fileName: 'mobile_segmenter_r4_argmax_f32.tflite',
  edge: 512,
  mean: [0.5, 0.5, 0.5],
  deviation: [0.5, 0.5, 0.5],
  classIndex: 3,
};

export const PERSON_MODEL: SegmentationModel = {
  fileName: 'selfie_segmentation.tflite',
  edge: 256,
  mean: [0, 0, 0],
  deviation: [1, 1, 1],
};
