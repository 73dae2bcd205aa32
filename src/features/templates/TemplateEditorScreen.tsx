import { useState } from 'react';
import type { ScreenProps } from '../../context/routes';
import { ProjectHeader } from '../../editing/projects/ProjectHeader';
import { ProjectScreen, type LoadedProject } from '../../editing/projects/ProjectScreen';
import { useAutosavedHistory } from '../../editing/session/useAutosavedHistory';
import { ClipEditor } from '../../editing/workspace/ClipEditor';
import { SlotSelectionContext } from './SlotSelection';
import { TemplateWorkspace } from './TemplateWorkspace';

function TemplateEditor({ project, initialHistory }: LoadedProject) {
  const controls = useAutosavedHistory(project.id, initialHistory);
  const [selectedIndex, selectSlot] = useState(0);
  const [isGrading, setIsGrading] = useState(false);
  const { clips } = controls.history.present;
  // An undo can empty the selected slot.
  const slotIndex = Math.min(selectedIndex, clips.length - 1);
  const clip = clips[slotIndex];

  if (isGrading)
    return <ClipEditor key={clip.id} clip={clip} controls={controls} onClose={() => setIsGrading(false)} />;
  return (
    <SlotSelectionContext value={{ slotIndex, selectSlot, gradeSlot: () => setIsGrading(true) }}>
      <ProjectHeader project={project} controls={controls} />
      <TemplateWorkspace project={project} controls={controls} />
    </SlotSelectionContext>
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  return <ProjectScreen projectId={route.params.projectId} Editor={TemplateEditor} />;
}
