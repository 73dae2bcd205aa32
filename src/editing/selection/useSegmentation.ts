import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { useCancelableTask } from '../../context/useCancelableTask';
import { createSelection, type SegmentedKind, type Selection } from '../../domain/editStack/selection';
import { hasErrorCode } from '../../domain/userError';
import { describeError } from '../../i18n/describeError';
import { createSegmentedSelection } from '../../jobs/selection/createSegmentedSelection';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useEditSession } from '../session/EditSession';

/** Selects the subject or the sky of the session's photo or clip. Show `progress` while it is not null. */
export function useSegmentation() {
  const { t } = useTranslation();
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const { mediaSource, editStack } = useEditSession();
  const { progress, runTask, cancelTask } = useCancelableTask();

  /** After a failure it offers an empty brush selection instead. Resolves with undefined if the user cancels. */
  async function requestSelection(kind: SegmentedKind): Promise<Selection | undefined> {
    try {
      return await runTask((options) => createSegmentedSelection(services, { mediaSource, editStack }, kind, options));
    } catch (error) {
      const target = kind === 'subject' && mediaSource.video ? 'person' : kind;
      const usesBrush = await requestConfirmation({
        title: t('errors.noSubjectFound'),
        message: hasErrorCode(error, 'noSubjectFound') ? t(`masks.notFound.${target}`) : describeError(t, error),
        confirmLabel: t('masks.useBrush'),
      });
      return usesBrush ? createSelection({ kind: 'brush' }) : undefined;
    }
  }

  return { progress, requestSelection, cancelTask };
}
