import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { isPatchLayer } from '../../domain/editStack/patchLayer';
import type { Rect, Size } from '../../domain/geometry';
import type { Frame } from '../frame';
import { fuseOperations, type GradeOperation, type GradeStage } from '../gradeStage';
import { renderPixels } from '../offscreen';
import { createSourceStage } from '../operations/source/source';
import { getSignalSksl } from '../operations/source/sourceSignal';
import { createToneMappingStage } from '../operations/toneMapping/toneMapping';
import { runInFrameScope } from '../renderContext';
import { drawShader } from '../shader';

export type SourceFrame = Pick<Frame, 'source' | 'editStack' | 'resources'>;

function createSignalStage(frame: Frame): GradeStage {
  'worklet';
  return {
    encoding: 'display',
    children: createSourceStage(frame).children,
    definitions: [getSignalSksl(frame.source)],
    statement: 'color = encodeSignal(sourceImage.eval(position).rgb);',
  };
}

function readUngradedPixels(frame: SourceFrame, operations: GradeOperation[], size: Size, region?: Rect): ArrayBuffer {
  'worklet';
  const { sourceOverride, layers } = frame.editStack;
  const editStack = { ...NEUTRAL_EDIT_STACK, logTo709: true, sourceOverride, layers: layers.filter(isPatchLayer) };
  return runInFrameScope(() => {
    const shader = fuseOperations({ ...frame, editStack, size }, operations);
    return renderPixels(region ?? { x: 0, y: 0, ...size }, (canvas) => drawShader(canvas, shader, size));
  });
}

/** Returns the RGBA signal of the uncropped source with its patches, stretched to `size`: all of it or `region`. */
export function readSignalPixels(frame: SourceFrame, size: Size, region?: Rect): ArrayBuffer {
  'worklet';
  return readUngradedPixels(frame, [createSignalStage], size, region);
}

/** Like `readSignalPixels`, with log, HDR and RAW rendered for the display. */
export function readDisplayPixels(frame: SourceFrame, size: Size): ArrayBuffer {
  'worklet';
  return readUngradedPixels(frame, [createSourceStage, createToneMappingStage], size);
}
