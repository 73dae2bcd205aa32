import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TRANSITION_MS, TRANSITION_TYPES, type Transition } from '../../../domain/editStack/clip';
import { updateClip } from '../../../domain/timeline/timelineEditing';
import { SliderList } from '../../../editing/tools/SliderList';
import { ChipRow } from '../../../ui/ChipRow';
import { Slider } from '../../../ui/slider/Slider';
import { useStudio } from '../StudioSession';

const DEFAULT_DURATIONS_MS = { dissolve: 600, dipToBlack: 800, filmBurn: 1000, lightLeak: 1000, whipPan: 400 };
const SECONDS_RANGE = { min: 0.2, max: MAX_TRANSITION_MS / 1000, step: 0.1, neutral: 0.2 };
const PREVIEW_MARGIN_MS = 600;

function createTransition(type: Transition['type']): Transition {
  return { type, durationMs: DEFAULT_DURATIONS_MS[type], seed: Math.random() };
}

/** The transition into the selected clip, which loops while the panel is open. Choosing it again gives a new variation. */
export function TransitionPanel() {
  const { t } = useTranslation();
  const { composition, selectedItem, player, playheadMs, editTimeline } = useStudio();
  const clip = composition.clips.find(({ id }) => id === selectedItem?.id);
  const transition = clip?.transition;
  const startMs = selectedItem?.startMs ?? 0;
  const endMs = startMs + (transition?.durationMs ?? 0);

  useEffect(() => {
    player.setPlaybackRange({ inMs: Math.max(0, startMs - PREVIEW_MARGIN_MS), outMs: endMs + PREVIEW_MARGIN_MS }, true);
    player.play();
    return () => {
      // The playhead follows only frames that were shown, so pausing early would leave the canvas at another time.
      player.seekTo(playheadMs.get());
      player.setPlaybackRange({ inMs: 0, outMs: Infinity }, false);
    };
  }, [player, playheadMs, startMs, endMs]);

  if (!clip) return null;
  const setTransition = (value: Transition | null) =>
    editTimeline((editStack) => updateClip(editStack, clip.id, { transition: value }));
  return (
    <>
      <ChipRow
        options={(['cut', ...TRANSITION_TYPES] as const).map((value) => ({
          value,
          label: t(`studio.transitions.${value}`),
        }))}
        selectedValue={transition?.type ?? 'cut'}
        onSelect={(type) => setTransition(type === 'cut' ? null : createTransition(type))}
      />
      {transition && (
        <SliderList>
          <Slider
            label={t('studio.transitionDuration')}
            range={{ ...SECONDS_RANGE, resetValue: DEFAULT_DURATIONS_MS[transition.type] / 1000 }}
            value={transition.durationMs / 1000}
            onCommit={(seconds) => setTransition({ ...transition, durationMs: seconds * 1000 })}
          />
        </SliderList>
      )}
    </>
  );
}
