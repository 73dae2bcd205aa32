import { useTranslation } from 'react-i18next';
import { MAX_FADE_MS } from '../../../domain/editStack/clip';
import { replaceItem, type TimelineItem } from '../../../domain/timeline/timelineItems';
import { SliderList } from '../../../editing/tools/SliderList';
import { Slider } from '../../../ui/slider/Slider';
import { PERCENT_RANGE } from '../../../ui/slider/sliderRange';
import { Text } from '../../../ui/Text';
import { useStudio } from '../StudioSession';

const VOLUME_RANGE = { ...PERCENT_RANGE, resetValue: 100 };
const FADE_SECONDS_RANGE = { min: 0, max: MAX_FADE_MS / 1000, step: 0.1, neutral: 0 };

/** The volume and fades of a sound, or the fades of a title. */
export function LevelsPanel() {
  const { t } = useTranslation();
  const { editStack, selectedItem: item, editTimeline } = useStudio();
  if (!item) return null;
  const changeItem = (fields: Partial<TimelineItem>) =>
    editTimeline((stack) => replaceItem(stack, item, [{ ...item, ...fields }]));
  const audioItem = editStack.timeline.audioItems.find(({ id }) => id === item.id);
  return (
    <SliderList>
      {item.track !== 'text' && (
        <Slider
          label={t('studio.volume')}
          range={VOLUME_RANGE}
          value={item.volume * 100}
          onCommit={(percent) => changeItem({ volume: percent / 100 })}
        />
      )}
      {(['fadeInMs', 'fadeOutMs'] as const).map((field) => (
        <Slider
          key={field}
          label={t(`studio.${field}`)}
          range={FADE_SECONDS_RANGE}
          value={item[field] / 1000}
          onCommit={(seconds) => changeItem({ [field]: seconds * 1000 })}
        />
      ))}
      {audioItem?.credit !== undefined && (
        <Text selectable variant="label" color="textMuted">{`${audioItem.name} · ${audioItem.credit}`}</Text>
      )}
    </SliderList>
  );
}
