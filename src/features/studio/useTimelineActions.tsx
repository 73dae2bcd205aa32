import Blend from 'lucide-react-native/icons/blend';
import Plus from 'lucide-react-native/icons/plus';
import Ratio from 'lucide-react-native/icons/ratio';
import { useTranslation } from 'react-i18next';
import { addAudioItem, type AudioSource } from '../../domain/timeline/timelineEditing';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { MusicPicker } from './music/MusicPicker';
import { useStudio } from './StudioSession';
import { TRACK_STYLES } from './tracks/trackStyles';

export function useTimelineActions(onAddClips: () => void) {
  const { t } = useTranslation();
  const { showDialog } = useDialogs();
  const { playheadMs, setMode, editTimeline } = useStudio();

  async function addAudio(track: 'music' | 'sfx') {
    const source = await showDialog<AudioSource | null>((close) => <MusicPicker kind={track} onClose={close} />);
    if (source) editTimeline((editStack) => addAudioItem(editStack, track, source, playheadMs.get()));
  }

  return [
    { label: t('studio.addClips'), icon: Plus, onPress: onAddClips },
    { label: t('studio.tracks.text'), icon: TRACK_STYLES.text.icon, onPress: () => setMode('text') },
    { label: t('studio.tracks.music'), icon: TRACK_STYLES.music.icon, onPress: () => void addAudio('music') },
    { label: t('studio.tracks.sfx'), icon: TRACK_STYLES.sfx.icon, onPress: () => void addAudio('sfx') },
    { label: t('studio.tracks.voice'), icon: TRACK_STYLES.voice.icon, onPress: () => setMode('voiceover') },
    { label: t('studio.panels.look'), icon: Blend, onPress: () => setMode('look') },
    { label: t('studio.panels.format'), icon: Ratio, onPress: () => setMode('format') },
  ];
}
