import type { SourceEncoding } from '../../../render/frame';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { useEditSession } from '../../session/EditSession';
import { useEncodingRequest } from './useEncodingRequest';

/** Returns the encoding of the session's source, and a function that lets the user choose one and converts from it. */
export function useSourceEncoding(): { encoding: SourceEncoding; requestEncoding: () => void } {
  const { editStack, thumbnailSource, applyChanges } = useEditSession();
  const { showError } = useDialogs();
  const requestEncodingId = useEncodingRequest();
  const encoding = editStack.sourceOverride.encoding ?? thumbnailSource.encoding ?? 'srgb';

  async function chooseEncoding() {
    const chosenId = await requestEncodingId(thumbnailSource, encoding);
    if (chosenId) applyChanges({ logTo709: true, sourceOverride: { ...editStack.sourceOverride, encoding: chosenId } });
  }

  return { encoding, requestEncoding: () => void chooseEncoding().catch(showError) };
}
