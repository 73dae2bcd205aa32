import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LOOK_PARTS, type LookPart } from '../../domain/editStack/copiedLook';
import { Button } from '../../ui/Button';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

/** A checklist of the parts to copy. It closes with none if the user cancels. */
export function CopyLookSheet({ onClose }: { onClose: (parts?: readonly LookPart[]) => void }) {
  const { t } = useTranslation();
  const [parts, setParts] = useState<readonly LookPart[]>(LOOK_PARTS);
  return (
    <Sheet title={t('copyLook.title')} onClose={() => onClose()}>
      <View>
        {LOOK_PARTS.map((part) => (
          <CheckboxRow
            key={part}
            label={t(`copyLook.parts.${part}`)}
            value={parts.includes(part)}
            onChange={(isChecked) => setParts(isChecked ? [...parts, part] : parts.filter((other) => other !== part))}
          />
        ))}
      </View>
      <Text variant="label" color="textMuted">
        {t('copyLook.exclusions')}
      </Text>
      <Button
        variant="primary"
        label={t('copyLook.copy')}
        disabled={parts.length === 0}
        onPress={() => onClose(parts)}
      />
    </Sheet>
  );
}
