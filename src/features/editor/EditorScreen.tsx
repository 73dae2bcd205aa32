import { useCallback, useState } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { getAsShotKelvin } from '../../domain/raw/rawSource';
import { EmbeddedPreview } from '../../editing/raw/EmbeddedPreview';
import { AsShotKelvinContext } from '../../editing/raw/useKelvinFormat';
import type { Tool } from '../../editing/tools/Tool';
import { openProject } from '../../jobs/openProject';
import { PendingState } from '../../ui/PendingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { layout } from '../../ui/theme';
import { ProjectEditor } from './ProjectEditor';
import { useProjectStepper } from './useProjectStepper';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const services = useServices();
  const { projectId } = route.params;
  const opened = useAsync(useCallback(() => openProject(services, projectId), [services, projectId]));
  const stepper = useProjectStepper({ route, navigation });
  // Held above the project, so that the tool stays open after a step to another one.
  const [selectedTool, setSelectedTool] = useState<Tool>();
  return (
    <Screen>
      {opened.value ? (
        <AsShotKelvinContext value={getAsShotKelvin(opened.value.project)}>
          <ProjectEditor
            key={opened.value.project.id}
            opened={opened.value}
            stepper={stepper}
            selectedTool={selectedTool}
            onSelectTool={setSelectedTool}
            onSourceChange={opened.retry}
          />
        </AsShotKelvinContext>
      ) : (
        <>
          <ScreenHeader title="" onBack={() => navigation.goBack()} />
          <View style={layout.fill}>
            {!opened.error && <EmbeddedPreview projectId={projectId} />}
            <PendingState result={opened} />
          </View>
        </>
      )}
    </Screen>
  );
}
