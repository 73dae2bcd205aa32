import { authEndpoints, userEndpoints } from '@color-grading/contract';
import { isUnauthorized } from '../api/ApiClient';
import { hasErrorCode } from '../domain/userError';
import { getAllProjectIds } from '../storage/libraryInventory';
import { deleteProjects } from '../storage/projectRepository';
import type { AppServices } from './AppServices';

async function clearLocalAccount({ api, subscription }: AppServices): Promise<void> {
  await subscription.clearCache();
  await api.saveSession(null);
}

/** Revokes the session and deletes its token. Offline it only deletes the token, of which no other copy exists. */
export async function signOut(services: AppServices): Promise<void> {
  try {
    await services.api.sendRequest(authEndpoints.signOut, {});
  } catch (error) {
    if (!isUnauthorized(error) && !hasErrorCode(error, 'serverUnavailable', 'serverTimeout')) throw error;
  }
  await clearLocalAccount(services);
}

/** Deletes the server's record. Nothing on the phone changes unless that succeeds. */
export async function deleteAccount(
  services: AppServices,
  { deletesProjects }: { deletesProjects: boolean },
): Promise<void> {
  await services.api.sendRequest(userEndpoints.deleteUser, {});
  await clearLocalAccount(services);
  if (deletesProjects) await deleteProjects(services, await getAllProjectIds(services));
}
