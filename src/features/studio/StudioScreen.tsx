import type { ScreenProps } from '../../context/routes';
import { ProjectScreen } from '../../editing/projects/ProjectScreen';
import { TimelineEditor } from './TimelineEditor';

export function StudioScreen({ route }: ScreenProps<'Studio'>) {
  return <ProjectScreen projectId={route.params.projectId} Editor={TimelineEditor} />;
}
