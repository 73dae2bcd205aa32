import { useTranslation } from 'react-i18next';
import { getClipFrameRect } from '../../../domain/composition';
import { MAX_FRAMING_ZOOM, type Framing } from '../../../domain/editStack/clip';
import { getCroppedSize } from '../../../domain/editStack/crop';
import { getContainScale, getCoverScale, UNIT_RECT } from '../../../domain/geometry';
import { updateClip } from '../../../domain/timeline/timelineEditing';
import { SliderList } from '../../../editing/tools/SliderList';
import { Slider } from '../../../ui/slider/Slider';
import { useStudio } from '../StudioSession';

const POSITION_RANGE = { min: 0, max: 1, step: 0.01, neutral: 0.5 };
const FIELDS: (keyof Framing)[] = ['zoom', 'x', 'y'];

export function FramingPanel() {
  const { t } = useTranslation();
  const { composition, scene, selectedItem, editTimeline } = useStudio();
  const clip = composition.clips.find(({ id }) => id === selectedItem?.id);
  if (!clip) return null;
  const { size } = composition;
  const croppedSize = getCroppedSize(clip.source, clip.editStack.crop);
  // At its smallest the whole clip fits inside the frame.
  const zoomRange = {
    min: getContainScale(croppedSize, size) / getCoverScale(croppedSize, size),
    max: MAX_FRAMING_ZOOM,
    step: 0.01,
    neutral: 1,
  };

  return (
    <SliderList>
      {FIELDS.map((field) => (
        <Slider
          key={field}
          label={t(`studio.framing.${field}`)}
          range={field === 'zoom' ? zoomRange : POSITION_RANGE}
          value={clip.framing[field]}
          onDrag={(value) => {
            'worklet';
            const frameBounds = getClipFrameRect(
              { size },
              { ...clip, framing: { ...clip.framing, [field]: value } },
              UNIT_RECT,
            );
            const clips = scene.get().clips.map((shown) => (shown.id === clip.id ? { ...shown, frameBounds } : shown));
            scene.set({ ...scene.get(), clips });
          }}
          onCommit={(value) =>
            editTimeline((editStack) =>
              updateClip(editStack, clip.id, { framing: { ...clip.framing, [field]: value } }),
            )
          }
        />
      ))}
    </SliderList>
  );
}
