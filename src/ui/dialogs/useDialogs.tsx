import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeError } from '../../i18n/describeError';
import { Button } from '../Button';
import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { layout } from '../theme';
import { useRequiredContext } from '../useRequiredContext';
import { DialogContext, type ShowDialog } from './DialogProvider';
import { NameDialog, type NameDialogOptions } from './NameDialog';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface MenuItem extends Omit<ListRowProps, 'onPress'> {
  /** Runs after the menu closes. A rejection is shown as an error. */
  onSelect: () => unknown;
}

function createDialogs(showDialog: ShowDialog, t: TFunction) {
  async function showMessage(title: string, message: string): Promise<void> {
    await showDialog<null>((close) => (
      <Sheet title={title} onClose={() => close(null)}>
        <Text role="alert">{message}</Text>
        <Button label={t('common.ok')} onPress={() => close(null)} />
      </Sheet>
    ));
  }

  function showError(error: unknown): void {
    void showMessage(t('common.errorTitle'), describeError(t, error));
  }

  async function requestConfirmation({
    title,
    message,
    confirmLabel,
    isDestructive,
  }: ConfirmOptions): Promise<boolean> {
    const isConfirmed = await showDialog<boolean>((close) => (
      <Sheet title={title} onClose={() => close(false)}>
        <Text color="textMuted">{message}</Text>
        <View style={layout.row}>
          <Button label={t('common.cancel')} style={layout.fill} onPress={() => close(false)} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            style={layout.fill}
            onPress={() => close(true)}
          />
        </View>
      </Sheet>
    ));
    return isConfirmed ?? false;
  }

  function requestName(options: NameDialogOptions): void {
    void showDialog<null>((close) => <NameDialog {...options} onClose={() => close(null)} />);
  }

  function showMenu(title: string, items: MenuItem[]): void {
    showDialog<MenuItem | null>((close) => (
      <Sheet title={title} onClose={() => close(null)}>
        <View>
          {items.map((item, index) => (
            <ListRow key={index} {...item} onPress={() => close(item)} />
          ))}
        </View>
      </Sheet>
    ))
      .then((item) => item?.onSelect())
      .catch(showError);
  }

  return { showDialog, showMessage, showError, showMenu, requestConfirmation, requestName };
}

export function useDialogs() {
  const showDialog = useRequiredContext(DialogContext);
  const { t } = useTranslation();
  return useMemo(() => createDialogs(showDialog, t), [showDialog, t]);
}
