import Repeat from 'lucide-react-native/icons/repeat';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { MotionComposition } from '../../domain/composition';
import { resolveTrim } from '../../domain/editStack/trim';
import type { MediaSource } from '../../domain/project';
import { IconButton } from '../../ui/IconButton';
import { spacing } from '../../ui/theme';
import { PlayButton } from '../playback/PlayButton';
import { Timecode } from '../playback/Timecode';
import type { PlayerState } from '../playback/usePlayer';
import { useEditSession } from '../session/EditSession';
import { LogButton } from '../tools/source/LogButton';
import { TrimBar } from './TrimBar';

interface ClipControlsProps {
  source: MediaSource;
  motion: MotionComposition['motion'];
  playerState: PlayerState;
}

export function ClipControls({ source, motion, playerState }: ClipControlsProps) {
  const { t } = useTranslation();
  const { editStack, applyChanges } = useEditSession();
  const [isLooping, setIsLooping] = useState(true);
  const { player, scene } = playerState;
  const { isMuted } = editStack;
  const { inMs, outMs } = resolveTrim(editStack.trim, motion.durationMs);
  const elapsedMs = useDerivedValue(() => Math.max(0, scene.get().timeMs - inMs));

  useEffect(() => player.setPlaybackRange({ inMs, outMs }, isLooping), [player, inMs, outMs, isLooping]);

  return (
    <View>
      <View style={styles.transport}>
        <PlayButton playerState={playerState} />
        <Timecode timeMs={elapsedMs} durationMs={outMs - inMs} frameRate={motion.frameRate} />
        <LogButton />
        <IconButton
          role="switch"
          aria-checked={isLooping}
          label={t('video.loop')}
          icon={Repeat}
          color={isLooping ? 'accent' : 'textMuted'}
          onPress={() => setIsLooping(!isLooping)}
        />
        <IconButton
          role="switch"
          aria-checked={isMuted}
          label={t('video.mute')}
          icon={isMuted ? VolumeX : Volume2}
          color={isMuted ? 'accent' : 'textMuted'}
          disabled={!source.video?.hasAudio}
          onPress={() => applyChanges({ isMuted: !isMuted })}
        />
      </View>
      <TrimBar
        source={source}
        motion={motion}
        range={{ inMs, outMs }}
        playerState={playerState}
        onTrim={(trim) => applyChanges({ trim })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
});
