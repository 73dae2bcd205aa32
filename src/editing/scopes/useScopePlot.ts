import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '../../context/services';
import { waitForDuration } from '../../domain/async';
import type { ScopePlot, ScopeType } from '../../domain/scopes';
import { measureScope } from '../../render/analysis/measureScope';
import type { Scene } from '../../render/scene';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { useEditSession } from '../session/EditSession';

const UPDATE_INTERVAL_MS = 100;

/** Measures the session's live edit on the background runtime, ten times a second while it or the frame changes. */
export function useScopePlot(type: ScopeType, scene: SharedValue<Scene> | undefined): SharedValue<ScopePlot | null> {
  const { backgroundRuntime } = useServices();
  const { showError } = useDialogs();
  const { liveStack, resources, thumbnailSource } = useEditSession();
  const plot = useSharedValue<ScopePlot | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    async function followEdit() {
      let measuredState = '';
      while (!controller.signal.aborted) {
        const clip = scene?.get().clips.at(0);
        const content = {
          source: clip?.source ?? thumbnailSource,
          time: clip?.time,
          editStack: liveStack.get(),
          resources,
        };
        const state = JSON.stringify([content.time, content.editStack]);
        if (state !== measuredState) plot.set(await backgroundRuntime.runWorklet(measureScope, type, content));
        measuredState = state;
        await waitForDuration(UPDATE_INTERVAL_MS, controller.signal);
      }
    }
    followEdit().catch(showError);
    return () => controller.abort();
  }, [backgroundRuntime, liveStack, plot, resources, scene, showError, thumbnailSource, type]);

  return plot;
}
