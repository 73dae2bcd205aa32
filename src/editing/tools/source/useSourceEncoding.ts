import { useServices } from '../../../context/services';
import { getEncodingChanges, type EncodingChoice } from '../../../domain/video/logConversion';
import { getFormatEncoding } from '../../../jobs/encodingChoices';
import type { SourceEncoding } from '../../../render/frame';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { useEditSession } from '../../session/EditSession';
import { useEncodingRequest } from './useEncodingRequest';

interface SourceEncodingControls {
  encoding: SourceEncoding;
  /** Lets the user choose an encoding, and converts from it. */
  requestEncoding: () => void;
  /** Converts from the user's earlier choice for this recording format, and asks only if there is none. */
  inferEncoding: () => void;
}

export function useSourceEncoding(): SourceEncodingControls {
  const services = useServices();
  const { editStack, mediaSource, thumbnailSource, applyChanges } = useEditSession();
  const { showError } = useDialogs();
  const requestChoice = useEncodingRequest();

  async function applyEncoding(earlierChoice?: EncodingChoice) {
    const choice = earlierChoice ?? (await requestChoice({ source: mediaSource, editStack }, thumbnailSource));
    if (choice) applyChanges(getEncodingChanges(editStack, choice));
  }

  return {
    encoding: editStack.sourceOverride.encoding ?? thumbnailSource.encoding ?? 'srgb',
    requestEncoding: () => void applyEncoding().catch(showError),
    inferEncoding: () => void getFormatEncoding(services, mediaSource).then(applyEncoding).catch(showError),
  };
}
