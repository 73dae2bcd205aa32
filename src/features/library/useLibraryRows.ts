import { useMemo, useState } from 'react';
import { useServices } from '../../context/services';
import { useLiveQuery, type AsyncResult } from '../../context/useLiveQuery';
import type { Folder, ProjectFilter } from '../../domain/project';
import { observeFolders } from '../../storage/folderRepository';
import { observeProjects } from '../../storage/projectRepository';
import { groupByFolder, LIBRARY_PAGE_SIZE, type LibraryRow } from './groupByFolder';

interface LibraryRows extends AsyncResult<LibraryRow[]> {
  folders: Folder[];
  /** The requested filter, without a Folder that has been deleted. */
  filter: ProjectFilter;
  loadNextPage: () => void;
}

/** Returns the rows of the Library grid, a page of projects at a time. */
export function useLibraryRows({ folderId: requestedFolderId, type }: ProjectFilter): LibraryRows {
  const services = useServices();
  const [limit, setLimit] = useState(LIBRARY_PAGE_SIZE);
  const folders = useLiveQuery(useMemo(() => observeFolders(services), [services]));
  const folderId = folders.value?.find(({ id }) => id === requestedFolderId)?.id;
  const filter = useMemo(() => ({ folderId, type }), [folderId, type]);
  const projects = useLiveQuery(useMemo(() => observeProjects(services, limit, filter), [services, limit, filter]));
  const hasNextPage = projects.value !== undefined && projects.value.length >= limit;

  const rows = useMemo(() => {
    if (!projects.value || !folders.value) return undefined;
    const shownFolders = folders.value.filter(({ id }) => filter.folderId === undefined || id === filter.folderId);
    const allRows = groupByFolder(projects.value, shownFolders, hasNextPage);
    return filter.type ? allRows.filter((row) => row.kind === 'project' || !row.isEmpty) : allRows;
  }, [projects.value, folders.value, filter, hasNextPage]);

  function loadNextPage() {
    if (hasNextPage) setLimit(limit + LIBRARY_PAGE_SIZE);
  }
  return { ...(folders.error ? folders : projects), value: rows, folders: folders.value ?? [], filter, loadNextPage };
}
