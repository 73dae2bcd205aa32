import { stat, truncate } from 'node:fs/promises';

/** Routes every write of `services` through `intercept(write, { partialPath, isDeletion })`. */
function interceptWrites(services, intercept) {
  const { database, fileSystem, gallery, imageCodec, secretStore, videoCodec } = services;
  function wrapMethod(target, name, describeWrite = () => ({})) {
    const method = target[name].bind(target);
    target[name] = (...args) => intercept(() => method(...args), describeWrite(...args));
    return target;
  }

  for (const name of ['createDirectory', 'moveFile', 'writeBytes']) wrapMethod(fileSystem, name);
  wrapMethod(fileSystem, 'copyFile', (_sourcePath, partialPath) => ({ partialPath }));
  wrapMethod(fileSystem, 'deletePath', () => ({ isDeletion: true }));
  for (const name of ['batch', 'setLocal', 'removeLocal']) wrapMethod(database.adapter, name);
  wrapMethod(gallery, 'saveFile');
  wrapMethod(secretStore, 'setSecret');
  services.imageCodec = {
    ...imageCodec,
    createWriter: (size) => wrapMethod(imageCodec.createWriter(size), 'encodeFile', (partialPath) => ({ partialPath })),
  };
  services.videoCodec = {
    ...videoCodec,
    async openMediaWriter(partialPath, config) {
      const writer = await intercept(() => videoCodec.openMediaWriter(partialPath, config), {});
      return wrapMethod(writer, 'finishFile', () => ({ partialPath }));
    },
  };
}

/** Returns false for the injected error, and rethrows any other. */
export function ignoreFullDisk(error) {
  if (!error.message.includes('ENOSPC')) throw error;
  return false;
}

/**
 * Runs `operation` with a fault from its write at `faultIndex` on. After `termination` no write returns, so no cleanup
 * runs. On a `fullDisk` every write but a deletion rejects. A write that is not atomic leaves half of its file.
 */
export async function injectFault(services, operation, fault: 'termination' | 'fullDisk', faultIndex: number) {
  let writeCount = 0;
  let reportTermination;
  const termination = new Promise((resolve) => (reportTermination = resolve));

  interceptWrites(services, async (write, { partialPath, isDeletion }) => {
    if (writeCount++ < faultIndex || (isDeletion && fault === 'fullDisk')) return write();
    if (partialPath) {
      await write();
      await truncate(partialPath, Math.floor((await stat(partialPath)).size / 2));
    }
    if (fault === 'fullDisk') throw new Error('ENOSPC: no space left on device');
    reportTermination(false);
    return new Promise(() => {});
  });

  const completion = operation(services).then(() => true, ignoreFullDisk);
  const isAcknowledged = await Promise.race([completion, termination]);
  return { isAcknowledged, writeCount };
}
