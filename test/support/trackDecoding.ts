import type { AppServices } from '../../src/jobs/AppServices';

/** Returns services whose image codec records in `usage` what it opens and decodes. */
export function trackDecoding(baseServices: AppServices) {
  const usage = { openReaderCount: 0, peakReaderCount: 0, decodedByteCount: 0 };
  const imageCodec: AppServices['imageCodec'] = {
    ...baseServices.imageCodec,
    async openReader(path) {
      const reader = await baseServices.imageCodec.openReader(path);
      usage.openReaderCount++;
      usage.peakReaderCount = Math.max(usage.peakReaderCount, usage.openReaderCount);
      return {
        ...reader,
        async decodeRegion(scaledSize, region) {
          const pixels = await reader.decodeRegion(scaledSize, region);
          usage.decodedByteCount += pixels.byteLength;
          return pixels;
        },
        close() {
          usage.openReaderCount--;
          reader.close();
        },
      };
    },
  };
  return { services: { ...baseServices, imageCodec }, usage };
}
