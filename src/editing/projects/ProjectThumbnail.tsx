import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { Project } from '../../domain/project';
import { getProjectThumbnail } from '../../jobs/projectThumbnail';
import type { Priority } from '../../jobs/RenderQueue';
import { Icon } from '../../ui/Icon';

/** Fills its parent with a project's graded thumbnail. */
export function ProjectThumbnail({ project, priority }: { project: Project; priority?: Priority }) {
  const services = useServices();
  const loadUri = useCallback(
    async (signal: AbortSignal) =>
      services.fileSystem.getDisplayUri(await getProjectThumbnail(services, project, signal, priority)),
    [services, project, priority],
  );
  const { value: uri, error } = useAsync(loadUri);
  if (error) return <Icon glyph={TriangleAlert} color="textMuted" />;
  return uri !== undefined && <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}
