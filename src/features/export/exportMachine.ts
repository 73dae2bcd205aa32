import { assign, fromPromise, setup } from 'xstate';
import type { ExportedFile, ExportTask } from '../../jobs/exportFile';
import { runWhileAwake } from '../../jobs/runWhileAwake';
import type { Services } from '../../services/Services';

export type ExportDestination = 'gallery' | 'share';

interface ExportRequest {
  task: ExportTask;
  destination: ExportDestination;
}

interface ExportContext {
  request: ExportRequest | null;
  freeByteCount: number;
  progress: number;
  file: ExportedFile | null;
  error: unknown;
}

type ExportEvent =
  | ({ type: 'start' } & ExportRequest)
  | { type: 'progress'; progress: number }
  | { type: 'ignoreLowSpace'; task: ExportTask }
  | { type: 'cancel' };

/** Returns the free space that `task` needs: the rendered file, and the copy that its destination makes. */
export function getRequiredByteCount(task: ExportTask): number {
  return task.estimatedByteCount * 2;
}

function requireValue<Value>(value: Value | null): Value {
  if (value === null) throw new Error('The export machine read a context field before the state that assigns it');
  return value;
}

/** Returns the machine of an export job: the free-space check, rendering, and delivery to the gallery or share sheet. */
export function createExportMachine({
  fileSystem,
  gallery,
  screenLock,
  shareSheet,
}: Pick<Services, 'fileSystem' | 'gallery' | 'screenLock' | 'shareSheet'>) {
  const machineSetup = setup({
    types: { context: {} as ExportContext, events: {} as ExportEvent },
    actors: {
      getFreeByteCount: fromPromise(() => fileSystem.getFreeByteCount()),
      renderFile: fromPromise<ExportedFile, { task: ExportTask; onProgress: (progress: number) => void }>(
        ({ input, signal }) =>
          runWhileAwake(screenLock, () => input.task.renderFile({ signal, onProgress: input.onProgress })),
      ),
      deliverFile: fromPromise(
        ({ input: { file, destination } }: { input: { file: ExportedFile; destination: ExportDestination } }) =>
          destination === 'gallery' ? gallery.saveFile(file.path) : shareSheet.shareFile(file.path, file.mimeType),
      ),
    },
    actions: {
      storeRequest: assign((_args, request: ExportRequest) => ({ request, progress: 0, file: null, error: null })),
      storeError: assign((_args, { error }: { error: unknown }) => ({ error })),
    },
  });

  const onError = {
    target: 'failed',
    actions: { type: 'storeError', params: ({ event }: { event: { error: unknown } }) => event },
  } as const;
  const startableState = {
    on: {
      start: {
        target: 'queued',
        actions: { type: 'storeRequest', params: ({ event }: { event: ExportRequest }) => event },
      },
    },
  } as const;

  return machineSetup.createMachine({
    id: 'export',
    context: { request: null, freeByteCount: 0, progress: 0, file: null, error: null },
    initial: 'idle',
    states: {
      idle: startableState,
      queued: {
        tags: 'running',
        invoke: {
          src: 'getFreeByteCount',
          onDone: [
            {
              guard: ({ context, event }) => event.output >= getRequiredByteCount(requireValue(context.request).task),
              target: 'rendering',
            },
            { target: 'lowSpace', actions: assign({ freeByteCount: ({ event }) => event.output }) },
          ],
          onError,
        },
        on: { cancel: 'cancelled' },
      },
      lowSpace: {
        on: {
          // The user can choose a smaller size while the warning shows.
          ignoreLowSpace: {
            target: 'rendering',
            actions: assign({
              request: ({ context, event }) => ({ ...requireValue(context.request), task: event.task }),
            }),
          },
          cancel: 'cancelled',
        },
      },
      rendering: {
        tags: 'running',
        invoke: {
          src: 'renderFile',
          input: ({ context, self }) => ({
            task: requireValue(context.request).task,
            onProgress: (progress: number) => self.send({ type: 'progress', progress }),
          }),
          onDone: { target: 'delivering', actions: assign({ file: ({ event }) => event.output }) },
          onError,
        },
        on: { progress: { actions: assign({ progress: ({ event }) => event.progress }) }, cancel: 'cancelled' },
      },
      delivering: {
        tags: 'running',
        invoke: {
          src: 'deliverFile',
          input: ({ context }) => ({
            file: requireValue(context.file),
            destination: requireValue(context.request).destination,
          }),
          onDone: 'done',
          onError,
        },
      },
      done: startableState,
      failed: startableState,
      cancelled: startableState,
    },
  });
}
