import { isHdrEncoding } from '../../../domain/color/cameraEncodings';
import type { Frame, SourceEncoding } from '../../frame';

/** Returns the encoding from which the source is decoded. Unconverted log is shown as it is, like sRGB. */
export function getSourceEncoding({ source, editStack, resources }: Frame): SourceEncoding {
  'worklet';
  if (source.encoding === 'linear') return 'linear';
  const encoding = editStack.sourceOverride.encoding ?? source.encoding ?? 'srgb';
  const hasLogInputLook = editStack.lookId !== null && resources.look?.inputEncoding !== undefined;
  return editStack.logTo709 || hasLogInputLook || isHdrEncoding(encoding) ? encoding : 'srgb';
}
