import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { CAMERA_ENCODING_IDS, CAMERA_ENCODINGS } from '../../domain/color/cameraEncodings';
import type { UserLut } from '../../domain/look';
import { setUserLutInput } from '../../storage/userLutRepository';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Shows and changes the encoding that a LUT expects, and offers the one that was suggested at import. */
export function LutInputControls({ userLut }: { userLut: UserLut }) {
  const { t } = useTranslation();
  const services = useServices();
  const { showMenu, showError } = useDialogs();
  const { id, inputEncoding, suggestedInput } = userLut;
  const getName = (encoding: UserLut['inputEncoding']) =>
    encoding ? CAMERA_ENCODINGS[encoding].name : t('video.standardEncoding');

  function showInputs() {
    const items = [null, ...CAMERA_ENCODING_IDS].map((encoding) => ({
      label: getName(encoding),
      onSelect: () => setUserLutInput(services, id, encoding),
    }));
    showMenu(t('video.lutInputTitle'), items);
  }

  return (
    <>
      <Button isCompact label={t('video.lutInput', { name: getName(inputEncoding) })} onPress={showInputs} />
      {suggestedInput === 'log' && (
        <Button isCompact variant="plain" label={t('video.lutLogSuggestion')} onPress={showInputs} />
      )}
      {suggestedInput !== 'log' && suggestedInput !== null && (
        <Button
          isCompact
          variant="plain"
          label={t('video.lutSuggestion', { name: getName(suggestedInput) })}
          onPress={() => void setUserLutInput(services, id, suggestedInput).catch(showError)}
        />
      )}
    </>
  );
}
