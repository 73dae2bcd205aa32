import { useCallback } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import { getAsShotKelvin } from '../../domain/raw/rawSource';
import { EmbeddedPreview } from '../../editing/raw/EmbeddedPreview';
import { AsShotKelvinContext } from '../../editing/raw/useKelvinFormat';
import { openProject } from '../../jobs/openProject';
import { PendingState } from '../../ui/PendingState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { layout } from '../../ui/theme';
import { ProjectEditor } from './ProjectEditor';

export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const services = useServices();
  const { projectId } = route.params;
  const opened = useAsync(useCallback(() => openProject(services, projectId), [services, projectId]));
  return (
    <Screen>
      {opened.value ? (
        <AsShotKelvinContext value={getAsShotKelvin(opened.value.project)}>
          <ProjectEditor key={opened.value.project.id} {...opened.value} onSourceChange={opened.retry} />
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
