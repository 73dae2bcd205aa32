import Blend from 'lucide-react-native/icons/blend';
import Contrast from 'lucide-react-native/icons/contrast';
import Plus from 'lucide-react-native/icons/plus';
import Ratio from 'lucide-react-native/icons/ratio';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { addAudioItem, getNewAudioStartMs, type AudioSource } from '../../domain/timeline/timelineEditing';
import { canBeLogClip } from '../../domain/video/logConversion';
import { useEncodingRequest } from '../../editing/tools/source/useEncodingRequest';
import { planLogConversion } from '../../jobs/convertLogClips';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { MusicPicker } from './music/MusicPicker';
import { useStudio } from './StudioSession';
import { TRACK_STYLES } from './tracks/trackStyles';

export function useTimelineActions(onAddClips: () => void) {
  const { t } = useTranslation();
  const services = useServices();
  const { showDialog, showError } = useDialogs();
  const requestEncoding = useEncodingRequest();
  const { editStack, playheadMs, setMode, editTimeline } = useStudio();
  const logClips = editStack.clips.filter(({ source }) => canBeLogClip(source));

  async function addAudio(track: 'music' | 'sfx') {
    const source = await showDialog<AudioSource | null>((close) => <MusicPicker kind={track} onClose={close} />);
    if (source)
      editTimeline((stack) => addAudioItem(stack, track, source, getNewAudioStartMs(stack, track, playheadMs.get())));
  }

  async function convertLogClips() {
    const conversion = await planLogConversion(services, logClips, requestEncoding);
    if (!conversion) return;
    editTimeline(({ clips }) => ({
      clips: clips.map((clip) => ({ ...clip, editStack: { ...clip.editStack, ...conversion.get(clip.id) } })),
    }));
  }

  return [
    { label: t('studio.addClips'), icon: Plus, onPress: onAddClips },
    { label: t('studio.tracks.text'), icon: TRACK_STYLES.text.icon, onPress: () => setMode('text') },
    { label: t('studio.tracks.music'), icon: TRACK_STYLES.music.icon, onPress: () => void addAudio('music') },
    { label: t('studio.tracks.sfx'), icon: TRACK_STYLES.sfx.icon, onPress: () => void addAudio('sfx') },
    { label: t('studio.tracks.voice'), icon: TRACK_STYLES.voice.icon, onPress: () => setMode('voiceover') },
    { label: t('studio.panels.look'), icon: Blend, onPress: () => setMode('look') },
    {
      label: t('video.logTo709'),
      icon: Contrast,
      disabled: logClips.length === 0,
      onPress: () => void convertLogClips().catch(showError),
    },
    { label: t('studio.panels.format'), icon: Ratio, onPress: () => setMode('format') },
  ];
}
