import type { Folder, Project } from '../../domain/project';

export type LibraryRow =
  { kind: 'folder'; id: string; folder: Folder } | { kind: 'project'; id: string; project: Project };

/** Inserts a heading before each Folder's projects. `projects` must already be ordered by Folder. */
export function groupByFolder(projects: Project[], folders: Folder[]): LibraryRow[] {
  return projects.flatMap((project, index): LibraryRow[] => {
    const projectRow = { kind: 'project', id: project.id, project } as const;
    const startsGroup = index === 0 || projects[index - 1].folderId !== project.folderId;
    const folder = startsGroup && folders.find(({ id }) => id === project.folderId);
    return folder ? [{ kind: 'folder', id: folder.id, folder }, projectRow] : [projectRow];
  });
}
