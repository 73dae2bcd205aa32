import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describeError';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

export interface NameDialogOptions {
  title: string;
  initialName: string;
  /** A rejection is shown beside the field, and the dialog stays open. */
  saveName: (name: string) => Promise<unknown>;
}

export function NameDialog({ title, initialName, saveName, onClose }: NameDialogOptions & { onClose: () => void }) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitName() {
    saveName(name).then(onClose, (error: unknown) => setErrorMessage(describeError(t, error)));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('common.name')}
        value={name}
        errorMessage={errorMessage}
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button variant="primary" label={t('common.save')} onPress={submitName} />
    </Sheet>
  );
}
