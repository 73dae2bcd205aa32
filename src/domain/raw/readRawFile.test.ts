import sharp from 'sharp';
import { createSolidPng } from '../../../test/support/images';
import { CAPTURE_DATE, createCameraJpeg, createDng, createMakerTiff } from '../../../test/support/syntheticRaw';
import { readRawFile } from './readRawFile';

function readBuffer(buffer) {
  return readRawFile(new Uint8Array(buffer).buffer);
}

function createSignedTiff(signature, offset = 0) {
  const bytes = createMakerTiff('Maker');
  bytes.write(signature, offset, 'latin1');
  return bytes;
}

function createBox(type, content) {
  const box = Buffer.concat([Buffer.alloc(4), Buffer.from(type), Buffer.from(content)]);
  box.writeUInt32BE(box.length);
  return box;
}

function createCr3() {
  const exifBoxes = Buffer.concat([createBox('CMT1', createMakerTiff('Canon')), createBox('CMT2', createDng())]);
  return Buffer.concat([createBox('ftyp', 'crx '), createBox('moov', exifBoxes), createBox('mdat', Buffer.alloc(99))]);
}

async function createRaf() {
  const [header, jpeg, sensorData] = [Buffer.alloc(108), await createCameraJpeg(), Buffer.alloc(999)];
  header.write('FUJIFILMCCD-RAW ');
  header.writeUInt32BE(header.length, 84);
  header.writeUInt32BE(jpeg.length, 88);
  header.writeUInt32BE(header.length + jpeg.length, 100);
  header.writeUInt32BE(sensorData.length, 104);
  return Buffer.concat([header, jpeg, sensorData]);
}

async function createPreview(width, height) {
  return sharp(await createSolidPng([9, 99, 199], width, height))
    .jpeg()
    .toBuffer();
}

const FILE_FACTORIES = {
  dng: createDng,
  cr2: () => createSignedTiff('CR\x02\0', 8),
  cr3: createCr3,
  nef: () => createMakerTiff('NIKON CORPORATION'),
  arw: () => createMakerTiff('SONY'),
  raf: createRaf,
  orf: () => createSignedTiff('IIRO'),
  rw2: () => createSignedTiff('IIU\0'),
};

test.each(Object.keys(FILE_FACTORIES))('%s is recognized by its content', async (format) => {
  expect(readBuffer(await FILE_FACTORIES[format]()).format).toBe(format);
});

test.each(['dng', 'cr2', 'cr3', 'nef', 'arw', 'raf', 'orf'])('a truncated %s is refused', async (format) => {
  const bytes = await FILE_FACTORIES[format]();
  expect(() => readBuffer(bytes.subarray(0, bytes.length / 2))).toThrow('fileTruncated');
});

test.each(['dng', 'cr3', 'raf'])('the capture time is read from %s', async (format) => {
  expect(readBuffer(await FILE_FACTORIES[format]()).metadata.captureDate).toBe(CAPTURE_DATE);
});

test.each(['orf', 'rw2'])('EXIF is read from %s despite its magic number', (format) => {
  expect(readBuffer(FILE_FACTORIES[format]()).metadata.cameraMake).toBe('Maker');
});

test('an RGB TIFF from a camera is not RAW', () => {
  expect(() => readBuffer(createMakerTiff('NIKON', 2))).toThrow('fileUnsupported');
});

test('the largest embedded JPEG is extracted', async () => {
  const previews = await Promise.all([createPreview(8, 4), createPreview(32, 16), createPreview(16, 8)]);
  const { embeddedJpeg } = readBuffer(createDng({ embeddedJpeg: Buffer.concat(previews) }));
  expect(await sharp(Buffer.from(embeddedJpeg)).metadata()).toMatchObject({ width: 32, height: 16 });
});

test('the embedded JPEG takes the orientation of the RAW', async () => {
  const { embeddedJpeg } = readBuffer(createDng({ orientation: 6, embeddedJpeg: await createPreview(8, 4) }));
  expect((await sharp(Buffer.from(embeddedJpeg)).metadata()).orientation).toBe(6);
});
