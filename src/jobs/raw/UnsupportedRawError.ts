import { UserError } from '../../domain/userError';
import type { PickedFile } from '../../services/PickedFile';

/** A RAW file that the decoder cannot read. `embeddedJpeg` can be imported in its place. */
export class UnsupportedRawError extends UserError {
  constructor(
    params: { variant: string; cause: string },
    readonly embeddedJpeg: PickedFile | null,
  ) {
    super('rawUnsupported', params);
  }
}
