import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatByteCount } from '../../i18n/formatByteCount';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';

export interface SpaceEstimate {
  requiredByteCount: number;
  freeByteCount: number;
}

interface LowSpaceWarningProps extends SpaceEstimate {
  onCancel: () => void;
  onIgnore: () => void;
}

export function LowSpaceWarning({ requiredByteCount, freeByteCount, onCancel, onIgnore }: LowSpaceWarningProps) {
  const { t, i18n } = useTranslation();
  return (
    <>
      <Text role="alert" color="danger">
        {t('exporting.lowSpace', {
          required: formatByteCount(requiredByteCount, i18n.language),
          free: formatByteCount(freeByteCount, i18n.language),
        })}
      </Text>
      <View style={layout.row}>
        <Button label={t('common.cancel')} onPress={onCancel} />
        <Button variant="primary" label={t('exporting.ignoreLowSpace')} style={layout.fill} onPress={onIgnore} />
      </View>
    </>
  );
}
