import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useRootNavigation } from '../../context/routes';
import { useTier } from '../../context/tier';
import type { EditStack } from '../../domain/editStack/editStack';
import type { Project } from '../../domain/project';
import { getMaxClipCount } from '../../domain/tier';
import { PlayButton } from '../../editing/playback/PlayButton';
import { SceneCanvas } from '../../editing/playback/SceneCanvas';
import { Timecode } from '../../editing/playback/Timecode';
import { ProjectHeader } from '../../editing/projects/ProjectHeader';
import { useClipPicker } from '../../editing/projects/useClipPicker';
import type { HistoryControls } from '../../editing/session/useAutosavedHistory';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { MeasuredView } from '../../ui/MeasuredView';
import { colors, layout, spacing } from '../../ui/theme';
import { StudioPanel } from './panels/StudioPanel';
import { useStudio, type StudioMode } from './StudioSession';
import { StudioToolbar } from './StudioToolbar';
import { TrackArea } from './tracks/TrackArea';

const CONTROLS_HEIGHT = 296;

interface StudioLayoutProps {
  project: Project;
  controls: HistoryControls<EditStack>;
  mode: StudioMode;
}

export function StudioLayout({ project, controls, mode }: StudioLayoutProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const limit = getMaxClipCount(useTier());
  const session = useStudio();
  const { composition, scene, isPlaying, playheadMs, editTimeline } = session;
  const { showClipPicker, progressBar } = useClipPicker((newClips) =>
    editTimeline(({ clips }) => ({ clips: [...clips, ...newClips] })),
  );
  const clipCount = composition.clips.length;
  const limitText = Number.isFinite(limit) ? t('studio.clipLimit', { clipCount, limit }) : '';
  const showPaywall = () => navigation.navigate('Paywall', { reason: { kind: 'clipCount', limit } });

  useAnimatedReaction(
    () => scene.get().timeMs,
    (timeMs) => {
      if (isPlaying) playheadMs.set(timeMs);
    },
  );

  return (
    <>
      <ProjectHeader
        project={project}
        controls={controls}
        canExport={clipCount > 0}
        onExport={clipCount > limit ? showPaywall : undefined}
      />
      {clipCount === 0 ? (
        <EmptyState
          icon={Clapperboard}
          title={t('studio.emptyTitle')}
          message={`${t('studio.emptyMessage')}\n${limitText}`}
        >
          <Button variant="primary" icon={Plus} label={t('studio.addClips')} onPress={showClipPicker} />
        </EmptyState>
      ) : (
        <>
          <MeasuredView style={[layout.centered, styles.canvas]}>
            {(viewSize) => <SceneCanvas scene={scene} compositionSize={composition.size} viewSize={viewSize} />}
          </MeasuredView>
          <View style={styles.transport}>
            <PlayButton playerState={session} />
            <Timecode timeMs={playheadMs} {...composition.motion} />
            {limitText !== '' && <Button isCompact variant="plain" label={limitText} onPress={showPaywall} />}
          </View>
          <View style={styles.controls}>
            {mode === 'tracks' || mode === 'grade' || mode === 'text' ? (
              <>
                <MeasuredView style={layout.fill}>{({ width }) => <TrackArea width={width} />}</MeasuredView>
                <StudioToolbar onAddClips={showClipPicker} />
              </>
            ) : (
              <StudioPanel name={mode} />
            )}
          </View>
        </>
      )}
      {progressBar}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: colors.canvas },
  transport: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  controls: { height: CONTROLS_HEIGHT },
});
