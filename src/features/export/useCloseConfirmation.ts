import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../context/routes';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Closing the sheet cancels its export, so while it `isRendering`, a stray tap outside the sheet asks first. */
export function useCloseConfirmation(isRendering: boolean): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { requestConfirmation } = useDialogs();
  usePreventRemove(isRendering, ({ data: { action } }) => {
    void requestConfirmation({
      title: t('exporting.stopTitle'),
      message: t('exporting.stopMessage'),
      confirmLabel: t('exporting.stop'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });
}
