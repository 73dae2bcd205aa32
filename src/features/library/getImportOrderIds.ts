import type { ProjectFilter } from '../../domain/project';
import { getProjectIds } from '../../storage/projectRepository';
import type { Storage } from '../../storage/Storage';

/** The grid shows the newest project first, but a timeline or a carousel starts with the oldest. */
export async function getImportOrderIds(storage: Storage, filter: ProjectFilter): Promise<string[]> {
  return (await getProjectIds(storage, filter)).reverse();
}
