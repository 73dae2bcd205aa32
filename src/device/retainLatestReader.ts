import type { RawDecoder, RawReader } from '../services/RawDecoder';

export const IDLE_TIMEOUT_MS = 10_000;

/**
 * Keeps the most recently closed reader open for `IDLE_TIMEOUT_MS`. Each pan of a zoomed photo opens a reader, and
 * would otherwise wait seconds for the whole sensor to be developed again.
 */
export function retainLatestReader(decoder: RawDecoder): RawDecoder {
  let idle: { path: string; reader: RawReader; timer: ReturnType<typeof setTimeout> } | undefined;

  function takeIdleReader(): RawReader | undefined {
    if (!idle) return undefined;
    const { reader, timer } = idle;
    clearTimeout(timer);
    idle = undefined;
    return reader;
  }

  function closeIdleReader(): void {
    takeIdleReader()?.close();
  }

  return {
    async openReader(path) {
      if (idle?.path !== path) closeIdleReader();
      const reader = takeIdleReader() ?? (await decoder.openReader(path));
      return {
        width: reader.width,
        height: reader.height,
        asShotKelvin: reader.asShotKelvin,
        decodeRegion: (scaledSize, region, gain) => reader.decodeRegion(scaledSize, region, gain),
        close() {
          closeIdleReader();
          idle = { path, reader, timer: setTimeout(closeIdleReader, IDLE_TIMEOUT_MS) };
        },
      };
    },
  };
}
