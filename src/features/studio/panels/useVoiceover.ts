import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '../../../context/services';
import { clamp } from '../../../domain/math';
import { addAudioItem } from '../../../domain/timeline/timelineEditing';
import { importAudio } from '../../../jobs/audio/importAudio';
import type { Recording } from '../../../services/Microphone';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { useStudio } from '../StudioSession';

const METER_RANGE_DECIBELS = 48;

/** Returns the peak of `samples` on the meter's scale, from 0 to 1. */
function getMeterLevel(samples: Float32Array): number {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return clamp(1 + (20 * Math.log10(peak)) / METER_RANGE_DECIBELS, 0, 1);
}

/** Records against playback. Whatever stops the playback, or closes the panel, ends the take and keeps it. */
export function useVoiceover() {
  const { t } = useTranslation();
  const services = useServices();
  const { showError } = useDialogs();
  const { player, isPlaying, editTimeline } = useStudio();
  const [status, setStatus] = useState<'idle' | 'denied' | 'starting' | 'recording'>('idle');
  const level = useSharedValue(0);
  if (status === 'recording' && !isPlaying) setStatus('idle');
  const isActive = status === 'starting' || status === 'recording';

  const startTake = useEffectEvent(() => {
    let startMs: number | undefined;
    let isEnded = false;
    const started = services.microphone.startRecording((samples) => level.set(getMeterLevel(samples)));
    started.then(
      () => {
        if (isEnded) return;
        startMs = player.play();
        setStatus('recording');
      },
      () => setStatus('idle'),
    );

    async function keepTake(recording: Recording) {
      const file = await recording.stop();
      level.set(0);
      const takeStartMs = startMs;
      if (takeStartMs === undefined) return;
      const source = { ...(await importAudio(services, file)), name: t('studio.tracks.voice') };
      editTimeline((editStack) => addAudioItem(editStack, 'voice', source, takeStartMs));
    }

    return () => {
      isEnded = true;
      player.pause();
      started.then(keepTake).catch(showError);
    };
  });
  useEffect(() => (isActive ? startTake() : undefined), [isActive]);

  function startRecording() {
    services.microphone
      .requestPermission()
      .then((isGranted) => setStatus(isGranted ? 'starting' : 'denied'), showError);
  }

  return { status, level, startRecording, stopRecording: () => setStatus('idle') };
}
