import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../../domain/editStack/textLayer';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { Sheet } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { spacing } from '../../../ui/theme';

/** Returns a function that asks for text. It resolves with what was typed however the sheet closes, so nothing is lost. */
export function useTextRequest(): (title: string, initialText: string) => Promise<string> {
  const { t } = useTranslation();
  const { showDialog } = useDialogs();
  return async (title, initialText) => {
    let typedText = initialText;
    await showDialog<null>((close) => (
      <Sheet title={title} onClose={() => close(null)}>
        <TextField
          autoFocus
          multiline
          label={t('text.field')}
          defaultValue={initialText}
          maxLength={MAX_TEXT_LENGTH}
          style={styles.input}
          onChangeText={(text) => (typedText = text)}
        />
        <Button variant="primary" label={t('studio.done')} onPress={() => close(null)} />
      </Sheet>
    ));
    return typedText.trim();
  };
}

const styles = StyleSheet.create({ input: { height: 96, paddingVertical: spacing.md, textAlignVertical: 'top' } });
