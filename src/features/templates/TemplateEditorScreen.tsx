import { useMemo, useState } from 'react';
import type { ScreenProps } from '../../context/routes';
import { createTemplateComposition } from '../../domain/template/templateComposition';
import { ProjectHeader } from '../../editing/projects/ProjectHeader';
import { ProjectScreen, type LoadedProject } from '../../editing/projects/ProjectScreen';
import { useAutosavedHistory } from '../../editing/session/useAutosavedHistory';
import { ClipSubjectsProvider } from '../../editing/subjects/ClipSubjectsProvider';
import type { Tool } from '../../editing/tools/Tool';
import { ClipEditor } from '../../editing/workspace/ClipEditor';
import { SlotSelectionContext } from './SlotSelection';
import { TemplateWorkspace } from './TemplateWorkspace';

function TemplateEditor({ project, initialHistory }: LoadedProject) {
  const controls = useAutosavedHistory(project.id, initialHistory);
  const [selectedIndex, selectSlot] = useState(0);
  const [isGrading, setIsGrading] = useState(false);
  const [selectedTool, onSelectTool] = useState<Tool>();
  const editStack = controls.history.present;
  const composition = useMemo(() => createTemplateComposition(editStack), [editStack]);
  const { clips } = editStack;
  // An undo can empty the selected slot.
  const slotIndex = Math.min(selectedIndex, clips.length - 1);
  const clip = clips[slotIndex];

  if (isGrading)
    return <ClipEditor key={clip.id} clip={clip} controls={controls} onClose={() => setIsGrading(false)} />;
  return (
    <SlotSelectionContext value={{ slotIndex, selectSlot, gradeSlot: () => setIsGrading(true) }}>
      <ClipSubjectsProvider composition={composition} controls={controls}>
        <ProjectHeader project={project} controls={controls} />
        <TemplateWorkspace
          project={project}
          composition={composition}
          controls={controls}
          selectedTool={selectedTool}
          onSelectTool={onSelectTool}
        />
      </ClipSubjectsProvider>
    </SlotSelectionContext>
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  return <ProjectScreen projectId={route.params.projectId} Editor={TemplateEditor} />;
}
