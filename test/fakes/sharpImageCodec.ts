import sharp from 'sharp';
import type { ImageCodec } from '../../src/services/ImageCodec';

export const sharpImageCodec: ImageCodec = {
  async openReader(path) {
    const { autoOrient } = await sharp(path, { limitInputPixels: false }).metadata();
    return {
      ...autoOrient,
      async decodeRegion(scaledSize, { x, y, width, height }) {
        const scaled = sharp(path, { autoOrient: true }).resize({ ...scaledSize, fit: 'fill' });
        return new Uint8Array(await scaled.extract({ left: x, top: y, width, height }).ensureAlpha().raw().toBuffer())
          .buffer;
      },
      close() {},
    };
  },
  createWriter(size) {
    const tiles = [];
    return {
      writeRegion(pixels, { x, y, width, height }) {
        tiles.push({ input: Buffer.from(pixels), raw: { width, height, channels: 4 }, left: x, top: y });
      },
      async encodeFile(path, { format }) {
        await sharp({ create: { ...size, channels: 3, background: 'black' } })
          .composite(tiles)
          .toFormat(format)
          .toFile(path);
      },
      close() {},
    };
  },
  getEncodableFormats: () => ['jpeg', 'png'],
};
