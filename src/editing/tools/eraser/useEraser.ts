import { useTranslation } from 'react-i18next';
import { useServices } from '../../../context/services';
import { useCancelableTask } from '../../../context/useCancelableTask';
import type { Stroke } from '../../../domain/selection/stroke';
import { hasErrorCode } from '../../../domain/userError';
import { describeError } from '../../../i18n/describeError';
import { eraseArea } from '../../../jobs/eraseArea';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { useEditSession } from '../../session/EditSession';

export function useEraser() {
  const { t } = useTranslation();
  const services = useServices();
  const { requestConfirmation, showMessage } = useDialogs();
  const { mediaSource, liveStack, applyChanges } = useEditSession();
  const { progress, runTask, cancelTask } = useCancelableTask();

  /** Resolves with whether a patch was added. A failure is shown, and a timeout offers a retry. */
  async function eraseStrokes(strokes: Stroke[], timeMs: number): Promise<boolean> {
    try {
      const media = { mediaSource, editStack: liveStack.get(), timeMs };
      const patch = await runTask((options) => eraseArea(services, media, strokes, options));
      if (patch) applyChanges({ layers: [...liveStack.get().layers, patch] });
      return patch !== undefined;
    } catch (error) {
      const title = t('eraser.title');
      const message = hasErrorCode(error, 'serverUnavailable') ? t('eraser.offline') : describeError(t, error);
      if (hasErrorCode(error, 'serverTimeout')) {
        const shouldRetry = await requestConfirmation({ title, message, confirmLabel: t('common.retry') });
        return shouldRetry && eraseStrokes(strokes, timeMs);
      }
      await showMessage(title, message);
      return false;
    }
  }

  return { progress, eraseStrokes, cancelTask };
}
