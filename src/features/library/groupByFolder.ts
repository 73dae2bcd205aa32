import type { Folder, Project } from '../../domain/project';

export const LIBRARY_PAGE_SIZE = 60;

export type LibraryRow =
  { kind: 'folder'; id: string; folder: Folder; isEmpty: boolean } | { kind: 'project'; id: string; project: Project };

/**
 * Returns the projects in no Folder, and then each Folder's heading and projects. Both lists must be in the Library's
 * order. While `hasNextPage`, the rows end with the last project, because the Folders after it only seem empty.
 */
export function groupByFolder(projects: Project[], folders: Folder[], hasNextPage: boolean): LibraryRow[] {
  function getProjectRows(folderId: string | null): LibraryRow[] {
    return projects
      .filter((project) => project.folderId === folderId)
      .map((project) => ({ kind: 'project', id: project.id, project }));
  }
  const rows = getProjectRows(null);
  for (const folder of folders) {
    if (hasNextPage && rows.at(-1)?.id === projects.at(-1)?.id) break;
    const projectRows = getProjectRows(folder.id);
    rows.push({ kind: 'folder', id: folder.id, folder, isEmpty: projectRows.length === 0 }, ...projectRows);
  }
  return rows;
}
