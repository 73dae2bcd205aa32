import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import type { HistoryControls } from './useAutosavedHistory';

export function HistoryButtons<Document>({ controls }: { controls: HistoryControls<Document> }) {
  const { t } = useTranslation();
  const { history, undo, redo } = controls;
  return (
    <>
      <IconButton label={t('editor.undo')} icon={Undo2} disabled={history.undoSteps.length === 0} onPress={undo} />
      <IconButton label={t('editor.redo')} icon={Redo2} disabled={history.redoSteps.length === 0} onPress={redo} />
    </>
  );
}
