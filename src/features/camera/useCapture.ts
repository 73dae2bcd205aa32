import { useSelector } from '@xstate/react';
import { useEffect, useState } from 'react';
import { createActor } from 'xstate';
import { useServices } from '../../context/services';
import type { LiveCamera } from '../../jobs/capture/LiveCamera';
import { saveCapture, type SavedCapture } from '../../jobs/capture/saveCapture';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { captureMachine } from './captureMachine';

/** Runs the capture machine and saves its captures. Losing `camera` cancels a countdown and finishes a recording. */
export function useCapture(camera: LiveCamera | undefined, onLimitReached: () => void) {
  const services = useServices();
  const { showError } = useDialogs();
  const [latestCapture, setLatestCapture] = useState<SavedCapture>();

  // The actor is never stopped, so that a capture in progress is still saved after the screen unmounts.
  const [actor] = useState(() => {
    const captureActor = createActor(captureMachine);
    captureActor.on(
      'captured',
      ({ directory }) => void saveCapture(services, directory).then(setLatestCapture, showError),
    );
    captureActor.on('failed', ({ error }) => showError(error));
    return captureActor.start();
  });

  useEffect(() => {
    const subscription = actor.on('limitReached', onLimitReached);
    return () => subscription.unsubscribe();
  }, [actor, onLimitReached]);

  useEffect(() => () => actor.send({ type: 'interrupt' }), [actor, camera]);

  return { actor, state: useSelector(actor, (snapshot) => snapshot), latestCapture };
}
