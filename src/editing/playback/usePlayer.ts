import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '../../context/services';
import type { MotionComposition } from '../../domain/composition';
import { Player } from '../../jobs/playback/Player';
import type { Scene } from '../../render/scene';
import { useDialogs } from '../../ui/dialogs/useDialogs';

export interface PlayerState {
  player: Player;
  /** What the canvas shows. It changes with every frame, without a React commit. */
  scene: SharedValue<Scene>;
  isPlaying: boolean;
}

const EMPTY_SCENE: Scene = { timeMs: 0, clips: [] };

/** Returns a player of `composition`, which must be memoized. It pauses when its screen or the app is left. */
export function usePlayer(composition: MotionComposition): PlayerState {
  const services = useServices();
  const { showError } = useDialogs();
  const isFocused = useIsFocused();
  const scene = useSharedValue(EMPTY_SCENE);
  const [isPlaying, setIsPlaying] = useState(false);
  const [player] = useState(
    () =>
      new Player(services, composition, {
        onScene: (value) => scene.set(value),
        onPlayingChange: setIsPlaying,
        onError: showError,
      }),
  );

  useEffect(() => player.setComposition(composition), [player, composition]);
  useEffect(() => () => player.close(), [player]);
  useEffect(() => {
    if (!isPlaying) return;
    if (!isFocused) player.pause();
    const subscription = AppState.addEventListener('change', () => player.pause());
    return () => subscription.remove();
  }, [player, isPlaying, isFocused]);

  return { player, scene, isPlaying };
}
