import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { Clip, EditChanges, EditStack } from '../../domain/editStack/editStack';
import { loadEditorImages } from '../../jobs/openProject';
import { PendingState } from '../../ui/PendingState';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useBackButton } from '../../ui/useBackButton';
import { EditSessionProvider } from '../session/EditSessionProvider';
import { HistoryButtons } from '../session/HistoryButtons';
import type { HistoryControls } from '../session/useAutosavedHistory';
import { EDITOR_TOOLS } from '../tools/editorTools';
import type { Tool } from '../tools/Tool';
import { MediaWorkspace } from './MediaWorkspace';

interface ClipEditorProps {
  clip: Clip;
  /** The only tool that is offered. By default, all of the Editor's. */
  tool?: Tool;
  /** The history of the timeline or template that holds `clip`. */
  controls: HistoryControls<EditStack>;
  onClose: () => void;
}

/** The Editor on one timeline clip or template slot. It replaces the content of its parent's screen. */
export function ClipEditor({ clip, tool, controls, onClose }: ClipEditorProps) {
  const { t } = useTranslation();
  const services = useServices();
  const [selectedTool, setSelectedTool] = useState<Tool>();
  // An undo may bring back an equal source in another object, which must not reload the images.
  const [mediaSource] = useState(clip.source);
  const images = useAsync(useCallback(() => loadEditorImages(services, mediaSource), [services, mediaSource]));
  useBackButton(useIsFocused() ? onClose : undefined);

  const { updateDocument } = controls;
  const clipId = clip.id;
  const applyClipChanges = useCallback(
    (changes: EditChanges) =>
      updateDocument(({ clips }) => ({
        clips: clips.map((other) =>
          other.id === clipId ? { ...other, editStack: { ...other.editStack, ...changes } } : other,
        ),
      })),
    [updateDocument, clipId],
  );

  return (
    <>
      <ScreenHeader title={t(tool?.labelKey ?? 'editor.gradeClip')} onBack={onClose}>
        <HistoryButtons controls={controls} />
      </ScreenHeader>
      {images.value ? (
        <EditSessionProvider
          editStack={clip.editStack}
          mediaSource={mediaSource}
          thumbnailSource={images.value.thumbnailSource}
          applyChanges={applyClipChanges}
        >
          <MediaWorkspace
            tools={tool ? [tool] : EDITOR_TOOLS}
            selectedTool={selectedTool}
            onSelectTool={setSelectedTool}
            canvas={{ mediaSource, preview: images.value.preview }}
          />
        </EditSessionProvider>
      ) : (
        <PendingState result={images} />
      )}
    </>
  );
}
