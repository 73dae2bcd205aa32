import { useMemo, useState } from 'react';
import { useServices } from '../../context/services';
import { useLiveQuery, type AsyncResult } from '../../context/useLiveQuery';
import { observeFolders } from '../../storage/folderRepository';
import { observeProjects } from '../../storage/projectRepository';
import { groupByFolder, type LibraryRow } from './groupByFolder';

const PAGE_SIZE = 60;

/** Returns the rows of the Library grid, a page of projects at a time. */
export function useLibraryRows(): AsyncResult<LibraryRow[]> & { loadNextPage: () => void } {
  const services = useServices();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const projects = useLiveQuery(useMemo(() => observeProjects(services, limit), [services, limit]));
  const folders = useLiveQuery(useMemo(() => observeFolders(services), [services]));
  const rows = useMemo(
    () => projects.value && folders.value && groupByFolder(projects.value, folders.value),
    [projects.value, folders.value],
  );

  function loadNextPage() {
    if (projects.value?.length === limit) setLimit(limit + PAGE_SIZE);
  }
  return { ...(folders.error ? folders : projects), value: rows, loadNextPage };
}
