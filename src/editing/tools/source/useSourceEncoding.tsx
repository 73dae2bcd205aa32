import { useServices } from '../../../context/services';
import type { CameraEncodingId } from '../../../domain/color/cameraEncodings';
import type { SourceEncoding } from '../../../render/frame';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { useEditSession } from '../../session/EditSession';
import { EncodingSheet } from './EncodingSheet';

const RECENT_ENCODING_KEY = 'recentSourceEncoding';

/** Returns the encoding of the session's source, and a function that lets the user choose one and converts from it. */
export function useSourceEncoding(): { encoding: SourceEncoding; requestEncoding: () => void } {
  const { localStorage } = useServices().database;
  const { editStack, thumbnailSource, applyChanges } = useEditSession();
  const { showDialog, showError } = useDialogs();
  const encoding = editStack.sourceOverride.encoding ?? thumbnailSource.encoding ?? 'srgb';

  async function chooseEncoding() {
    const recentId = await localStorage.get<CameraEncodingId>(RECENT_ENCODING_KEY);
    const chosenId = await showDialog<CameraEncodingId | null>((close) => (
      <EncodingSheet source={thumbnailSource} selectedEncoding={encoding} recentId={recentId} onClose={close} />
    ));
    if (!chosenId) return;
    applyChanges({ logTo709: true, sourceOverride: { ...editStack.sourceOverride, encoding: chosenId } });
    await localStorage.set(RECENT_ENCODING_KEY, chosenId);
  }

  return { encoding, requestEncoding: () => void chooseEncoding().catch(showError) };
}
