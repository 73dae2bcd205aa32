import { useCallback, useEffect } from 'react';
import { useServices } from '../../context/services';
import { useAsync } from '../../context/useAsync';
import type { EditStack } from '../../domain/editStack/editStack';
import { loadRenderResources } from '../../jobs/loadRenderResources';
import { NO_RENDER_RESOURCES, type RenderResources } from '../../render/frame';
import { useDialogs } from '../../ui/dialogs/useDialogs';

/** Returns the resources of `editStack`, or those of the previous stack while they load. A failure is shown. */
export function useRenderResources(editStack: EditStack): RenderResources {
  const services = useServices();
  const { showError } = useDialogs();
  const { value, error } = useAsync(useCallback(() => loadRenderResources(services, editStack), [services, editStack]));
  useEffect(() => {
    if (error) showError(error);
  }, [error, showError]);
  return value ?? NO_RENDER_RESOURCES;
}
