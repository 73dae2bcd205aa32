import { useCallback, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { useLiveQuery } from '../../context/useLiveQuery';
import type { Asset } from '../../domain/asset';
import { loadPreviewSources } from '../../jobs/templates/renderTemplatePreview';
import { observeProjects } from '../../storage/projectRepository';
import { PendingState } from '../../ui/PendingState';
import { spacing } from '../../ui/theme';
import { TemplateTile } from './TemplateTile';

const PREVIEW_PROJECT_COUNT = 11;

/** Shows each template filled with the user's latest photos. */
export function TemplateGrid({ assets, onSelect }: { assets: Asset[]; onSelect: (asset: Asset) => void }) {
  const services = useServices();
  const projects = useLiveQuery(
    useMemo(() => observeProjects(services, PREVIEW_PROJECT_COUNT, { hasOriginal: true }), [services]),
  );
  const loadSources = useCallback(
    async (signal: AbortSignal) => projects.value && (await loadPreviewSources(services, projects.value, signal)),
    [services, projects.value],
  );
  const { value: sources, ...pendingSources } = useAsync(loadSources);
  if (!sources) return <PendingState result={projects.error ? projects : pendingSources} />;
  return (
    <FlatList
      data={assets}
      numColumns={2}
      initialNumToRender={3}
      windowSize={3}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <TemplateTile asset={item} sources={sources} onSelect={() => onSelect(item)} />}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.md } });
