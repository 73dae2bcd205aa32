import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { getStoredProject } from '../../storage/projectRepository';
import { PendingState } from '../../ui/PendingState';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { layout, spacing } from '../../ui/theme';
import { getInfoRows } from './getInfoRows';

export function InfoSheet({ route, navigation }: ScreenProps<'Info'>) {
  const { t, i18n } = useTranslation();
  const services = useServices();
  const { projectId } = route.params;
  const stored = useAsync(useCallback(() => getStoredProject(services, projectId), [services, projectId]));

  return (
    <Sheet title={t('info.title')} onClose={() => navigation.goBack()}>
      {stored.value ? (
        <View>
          {getInfoRows(t, i18n.language, stored.value.project).map(({ label, value }) => (
            <View key={label} accessible style={[layout.row, layout.topRule, styles.row]}>
              <Text color="textMuted">{label}</Text>
              <Text selectable style={styles.value}>
                {value}
              </Text>
            </View>
          ))}
        </View>
      ) : (
        <PendingState result={stored} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingVertical: spacing.md },
  value: { flex: 1, textAlign: 'right' },
});
