import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/IconButton';
import type { PlayerState } from './usePlayer';

export function PlayButton({ playerState: { player, isPlaying } }: { playerState: PlayerState }) {
  const { t } = useTranslation();
  if (isPlaying) return <IconButton label={t('video.pause')} icon={Pause} onPress={() => player.pause()} />;
  return <IconButton label={t('video.play')} icon={Play} onPress={() => player.play()} />;
}
