import { useServices } from '../../../context/services';
import type { EncodingChoice } from '../../../domain/video/logConversion';
import type { LogClip } from '../../../jobs/convertLogClips';
import { getRecentEncoding, saveEncodingChoice } from '../../../jobs/encodingChoices';
import { THUMBNAIL_SOURCE_MAX_EDGE } from '../../../jobs/openProject';
import { loadSourceImage } from '../../../jobs/sourceReader';
import type { SourceImage } from '../../../render/frame';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { EncodingSheet } from './EncodingSheet';

type EncodingRequest = (media: Omit<LogClip, 'id'>, loadedImage?: SourceImage) => Promise<EncodingChoice | null>;

/** Returns a function that asks the user for the encoding of a source. It resolves with null if they cancel. */
export function useEncodingRequest(): EncodingRequest {
  const services = useServices();
  const { showDialog } = useDialogs();
  return async ({ source, editStack }, loadedImage) => {
    const image =
      loadedImage ?? (await loadSourceImage(services, source, THUMBNAIL_SOURCE_MAX_EDGE, editStack.trim.inMs));
    const selectedEncoding = editStack.sourceOverride.encoding ?? source.sourceEncoding ?? 'srgb';
    const recentId = await getRecentEncoding(services);
    const choice = await showDialog<EncodingChoice | null>((close) => (
      <EncodingSheet source={image} selectedEncoding={selectedEncoding} recentId={recentId} onClose={close} />
    ));
    if (choice && choice !== 'srgb') await saveEncodingChoice(services, source, choice);
    return choice ?? null;
  };
}
