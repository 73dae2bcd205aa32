import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { ProjectThumbnail } from '../../editing/projects/ProjectThumbnail';
import { describeError } from '../../i18n/describeError';
import { matchSet } from '../../jobs/matchSet';
import { getProjectsById } from '../../storage/projectRepository';
import { PendingState } from '../../ui/PendingState';
import { Progress } from '../../ui/Progress';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { colors, layout, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Asks which of the selected projects is the reference, most recently edited first, and matches the others to it. */
export function MatchSetSheet({ route, navigation }: ScreenProps<'MatchSet'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { projectIds } = route.params;
  const projects = useAsync(useCallback(() => getProjectsById(services, projectIds), [services, projectIds]));
  const [request, setRequest] = useState<{ referenceId: string }>();
  const [progress, setProgress] = useState(0);
  const runMatch = useCallback(
    async (signal: AbortSignal) => {
      if (!request) return;
      const edit = await matchSet(services, request.referenceId, projectIds, { signal, onProgress: setProgress });
      navigation.popTo('Tabs', { screen: 'Library', params: { batch: { projectIds, edit } } });
    },
    [services, navigation, request, projectIds],
  );
  const { error } = useAsync(runMatch);
  const candidates = projects.value
    ?.filter(({ sourceUri }) => sourceUri !== '')
    .sort((first, second) => second.updatedAt - first.updatedAt);

  return (
    <Sheet title={t('shoot.matchSet')} onClose={() => navigation.goBack()}>
      <Text color="textMuted">{t('shoot.matchSetMessage')}</Text>
      {candidates ? (
        <FlatList
          horizontal
          data={candidates}
          windowSize={3}
          contentContainerStyle={styles.strip}
          renderItem={({ item }) => (
            <Touchable
              aria-label={t('shoot.matchTo', { name: item.name })}
              style={[layout.centered, styles.candidate]}
              onPress={() => setRequest({ referenceId: item.id })}
            >
              <ProjectThumbnail project={item} />
            </Touchable>
          )}
        />
      ) : (
        <PendingState result={projects} />
      )}
      {error !== undefined && (
        <Text role="alert" color="danger">
          {describeError(t, error)}
        </Text>
      )}
      {request && error === undefined && (
        <Progress label={t('shoot.matching')} progress={progress} onCancel={() => setRequest(undefined)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  candidate: { width: 88, height: 110, backgroundColor: colors.control },
});
