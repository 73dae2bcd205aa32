import { writeFile } from 'node:fs/promises';

/**
 * Returns the native camera browser for a card with `contentsByName`. The cable is pulled halfway through the download
 * of `interruptedName`.
 */
export function createFakeUsbCamera(contentsByName, interruptedName?) {
  const files = Object.entries(contentsByName).map(([name, { length }]) => ({ fileId: name, name, byteCount: length }));
  let state = { status: 'ready', cameraName: 'Test camera', files };
  let listener;

  function disconnectCable() {
    state = { status: 'disconnected', files: [] };
    listener?.(state);
  }

  return {
    disconnectCable,
    setListener(newListener) {
      listener = newListener;
      listener(state);
    },
    removeListener: () => (listener = undefined),
    getThumbnailUri: async () => 'data:image/jpeg;base64,',
    async downloadFile(name, destinationPath) {
      if (name === interruptedName) {
        await writeFile(destinationPath, contentsByName[name].subarray(0, contentsByName[name].length / 2));
        disconnectCable();
      }
      if (state.status !== 'ready') throw new Error('The camera is disconnected');
      await writeFile(destinationPath, contentsByName[name]);
    },
  };
}
