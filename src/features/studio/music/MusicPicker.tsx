import { MAX_MUSIC_QUERY_LENGTH, type MusicQuery } from '@color-grading/contract';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Music from 'lucide-react-native/icons/music';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useServices } from '../../../context/services';
import type { AudioSource } from '../../../domain/timeline/timelineEditing';
import { hasErrorCode } from '../../../domain/userError';
import { describeError } from '../../../i18n/describeError';
import { importCatalogTrack, previewCatalogTrack } from '../../../jobs/audio/catalogTracks';
import { importAudio } from '../../../jobs/audio/importAudio';
import { Button } from '../../../ui/Button';
import { ChipRow } from '../../../ui/ChipRow';
import { EmptyState } from '../../../ui/EmptyState';
import { PendingState } from '../../../ui/PendingState';
import { Screen } from '../../../ui/Screen';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { TextField } from '../../../ui/TextField';
import { spacing } from '../../../ui/theme';
import { getGenreName } from './getGenreName';
import { TrackRow, type TrackActivity } from './TrackRow';
import { useTrackSearch } from './useTrackSearch';

const ALL_GENRES = '';

interface RunningTask {
  trackId?: string;
  activity: TrackActivity;
  controller: AbortController;
}

/** A full-screen picker of the catalog's music or sound effects, and of the user's own audio files. */
export function MusicPicker({
  kind,
  onClose,
}: {
  kind: MusicQuery['kind'];
  onClose: (source: AudioSource | null) => void;
}) {
  const { t } = useTranslation();
  const services = useServices();
  const { query, result, changeQuery, loadNextPage } = useTrackSearch(kind);
  const [running, setRunning] = useState<RunningTask>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const title = t(`studio.tracks.${kind}`);
  const genres = (result.value?.genres ?? []).map((value) => ({ value, label: getGenreName(t, value) }));
  const isOffline = hasErrorCode(result.error, 'serverUnavailable');

  useEffect(() => () => running?.controller.abort(), [running]);

  /** Runs `task` in place of the preview or download that is in progress. */
  async function runTask(description: Omit<RunningTask, 'controller'>, task: (signal: AbortSignal) => Promise<void>) {
    const controller = new AbortController();
    setRunning({ ...description, controller });
    setErrorMessage(undefined);
    try {
      await task(controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) setErrorMessage(describeError(t, error));
    }
    if (!controller.signal.aborted) setRunning(undefined);
  }

  async function pickOwnFile() {
    const file = (await services.documentPicker.pickFiles()).at(0);
    if (file) onClose(await importAudio(services, file));
  }

  return (
    <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <Screen>
        <ScreenHeader title={title} onBack={() => onClose(null)}>
          <Button
            isCompact
            icon={FolderOpen}
            label={t('importing.files')}
            style={styles.filesButton}
            onPress={() => void runTask({ activity: 'adding' }, pickOwnFile)}
          />
        </ScreenHeader>
        <View style={styles.search}>
          <TextField
            label={t('music.search')}
            value={query.text}
            maxLength={MAX_MUSIC_QUERY_LENGTH}
            returnKeyType="search"
            errorMessage={errorMessage}
            onChangeText={(text) => changeQuery({ text })}
          />
        </View>
        <ChipRow
          options={[{ value: ALL_GENRES, label: t('music.allGenres') }, ...genres]}
          selectedValue={query.genre ?? ALL_GENRES}
          onSelect={(genre) => changeQuery({ genre: genre === ALL_GENRES ? undefined : genre })}
        />
        {result.value && (
          <FlatList
            data={result.value.tracks}
            keyboardShouldPersistTaps="handled"
            onEndReached={loadNextPage}
            ListEmptyComponent={
              <EmptyState icon={Music} title={t('music.noTracksTitle')} message={t('music.noTracksMessage')} />
            }
            renderItem={({ item: track }) => (
              <TrackRow
                track={track}
                activity={running?.trackId === track.id ? running.activity : undefined}
                onPreview={() =>
                  void runTask({ trackId: track.id, activity: 'previewing' }, (signal) =>
                    previewCatalogTrack(services, track, signal),
                  )
                }
                onAdd={() =>
                  void runTask({ trackId: track.id, activity: 'adding' }, (signal) =>
                    importCatalogTrack(services, track, signal).then(onClose),
                  )
                }
                onStop={() => setRunning(undefined)}
              />
            )}
          />
        )}
        {isOffline && (
          <EmptyState icon={CloudOff} title={t('music.offlineTitle')} message={t('music.offlineMessage')}>
            <Button variant="primary" label={t('common.retry')} onPress={result.retry} />
          </EmptyState>
        )}
        {!result.value && !isOffline && <PendingState result={result} />}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  filesButton: { marginRight: spacing.sm },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
