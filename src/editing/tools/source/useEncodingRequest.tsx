import { useServices } from '../../../context/services';
import type { CameraEncodingId } from '../../../domain/color/cameraEncodings';
import type { SourceEncoding, SourceImage } from '../../../render/frame';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { EncodingSheet } from './EncodingSheet';

const RECENT_ENCODING_KEY = 'recentSourceEncoding';

type EncodingRequest = (source: SourceImage, selectedEncoding: SourceEncoding) => Promise<CameraEncodingId | null>;

/** Returns a function that asks the user for the encoding of `source`. It resolves with null if they cancel. */
export function useEncodingRequest(): EncodingRequest {
  const { localStorage } = useServices().database;
  const { showDialog } = useDialogs();
  return async (source, selectedEncoding) => {
    const recentId = await localStorage.get<CameraEncodingId>(RECENT_ENCODING_KEY);
    const chosenId = await showDialog<CameraEncodingId | null>((close) => (
      <EncodingSheet source={source} selectedEncoding={selectedEncoding} recentId={recentId} onClose={close} />
    ));
    if (chosenId) await localStorage.set(RECENT_ENCODING_KEY, chosenId);
    return chosenId ?? null;
  };
}
