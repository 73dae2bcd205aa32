import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../domain/video/frameRate';
import type { MusicTrack } from '../../../services/MusicCatalog';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { colors, layout, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { getGenreName } from './getGenreName';

export type TrackActivity = 'previewing' | 'adding';

interface TrackRowProps {
  track: MusicTrack;
  activity: TrackActivity | undefined;
  onPreview: () => void;
  onAdd: () => void;
  onStop: () => void;
}

export function TrackRow({ track, activity, onPreview, onAdd, onStop }: TrackRowProps) {
  const { t } = useTranslation();
  const { title } = track;
  return (
    <View style={[layout.row, layout.topRule, styles.row]}>
      {activity === 'previewing' ? (
        <IconButton label={t('music.stopPreview', { title })} icon={Square} color="accent" onPress={onStop} />
      ) : (
        <IconButton label={t('music.previewTrack', { title })} icon={Play} onPress={onPreview} />
      )}
      <View style={layout.fill}>
        <Text numberOfLines={1}>{title}</Text>
        <Text variant="caption" color="textMuted">
          {[getGenreName(t, track.genre), track.artist, track.license].join(' · ')}
        </Text>
      </View>
      <Text variant="readout" color="textMuted">
        {formatDuration(Math.max(1000, track.durationMs))}
      </Text>
      {activity === 'adding' ? (
        <Touchable aria-label={t('common.cancel')} style={layout.centered} onPress={onStop}>
          <ActivityIndicator color={colors.accent} />
        </Touchable>
      ) : (
        <IconButton label={t('music.addTrack', { title })} icon={Plus} color="accent" onPress={onAdd} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.sm } });
