import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { Project } from '../../domain/project';
import { findCachedThumbnail, getProjectThumbnail, type ThumbnailOptions } from '../../jobs/projectThumbnail';
import { BufferedImage } from '../../ui/BufferedImage';
import { Icon } from '../../ui/Icon';

interface ProjectThumbnailProps extends Omit<ThumbnailOptions, 'signal'> {
  project: Project;
}

/** Fills its parent with a project's graded thumbnail. After an edit, the earlier one shows until the new one is rendered. */
export function ProjectThumbnail({ project, priority, omitsPremiumItems }: ProjectThumbnailProps) {
  const services = useServices();
  const loadUri = useCallback(
    async (signal: AbortSignal) =>
      services.fileSystem.getDisplayUri(
        await getProjectThumbnail(services, project, { signal, priority, omitsPremiumItems }),
      ),
    [services, project, priority, omitsPremiumItems],
  );
  const loadCachedUri = useCallback(async () => {
    const path = await findCachedThumbnail(services.fileSystem, project.id, omitsPremiumItems);
    return path === undefined ? undefined : services.fileSystem.getDisplayUri(path);
  }, [services, project.id, omitsPremiumItems]);
  const cachedUri = useAsync(loadCachedUri).value;
  const { value: uri = cachedUri, error } = useAsync(loadUri);
  if (error) return <Icon glyph={TriangleAlert} color="textMuted" />;
  return uri !== undefined && <BufferedImage uri={uri} />;
}
