import { once } from 'node:events';
import sharp from 'sharp';
import { FAKE_PATCH_COLOR, fakeInpainter, fillWithFakeColor } from '../../test/fakeInpainter';
import { runConcurrently } from '../../test/testClient';
import { setUpTestServer } from '../../test/testServer';
import { createMiganInpainter } from './miganInpainter';
import { renderPatch } from './renderPatch';

const createPatch = jest.fn();
const server = setUpTestServer({ inpainter: { createPatch } });
beforeEach(() => createPatch.mockReset().mockImplementation(fakeInpainter.createPatch));

const createImage = (width, height, background = 'gray') =>
  sharp({ create: { width, height, channels: 3, background } }).png();
const createLeftHalfMask = () => createImage(16, 32, 'white').extend({ right: 16, background: 'black' });
const encodeImage = async (image) => (Buffer.isBuffer(image) ? image : await image.toBuffer()).toString('base64');

async function postErase({ image = createImage(32, 32), mask = createLeftHalfMask(), token } = {}) {
  const body = { imageBase64: await encodeImage(image), maskBase64: await encodeImage(mask) };
  return server.postJson('/erase', body, token ?? (await server.signInAnonymously()).token);
}

test('an anonymous user gets a patch that is opaque only inside the mask', async () => {
  const { body } = await postErase();
  const pixels = await sharp(Buffer.from(body.patchBase64, 'base64')).raw().toBuffer();
  expect([...pixels.subarray(0, 4)]).toEqual([...FAKE_PATCH_COLOR, 255]);
  expect(pixels.at(-1)).toBe(0);
});

test('a request needs a session', async () => {
  expect((await postErase({ token: '' })).status).toBe(401);
});

test.each([
  ['gray with alpha', (image) => image.toColorspace('b-w').ensureAlpha()],
  ['16-bit', (image) => image.toColorspace('rgb16')],
  ['JPEG', (image) => image.jpeg()],
])('%s images reach the model as 8-bit RGB and a binary mask', async (_name, convertImage) => {
  const fillMask = jest.fn(fillWithFakeColor);
  createPatch.mockImplementation((files) => renderPatch(files, fillMask));
  await postErase({ image: convertImage(createImage(32, 32)), mask: convertImage(createLeftHalfMask()) });
  const [[{ image, mask }]] = fillMask.mock.calls;
  expect([image.length, mask.length, mask[0], mask[31]]).toEqual([32 * 32 * 3, 32 * 32, 255, 0]);
});

test.each([
  ['an edge above 2048 px', { image: createImage(2049, 32) }, 'received 2049×32'],
  ['an edge below 16 px', { image: createImage(32, 15) }, 'received 32×15'],
  ['a mask of another size', { mask: createImage(32, 33) }, 'must be 32×32'],
  ['an empty mask', { mask: createImage(32, 32, 'black') }, 'must cover a part'],
  ['a full mask', { mask: createImage(32, 32, 'white') }, 'must cover a part'],
  ['a WebP image', { image: createImage(32, 32).webp() }, 'PNG or JPEG'],
  ['a corrupt JPEG', { image: Buffer.from('ffd8ff00', 'hex') }, 'PNG or JPEG'],
  ['an oversized body', { image: Buffer.alloc(13 * 1024 * 1024) }, 'exceeds'],
])('%s gives 422', async (_name, request, expectedMessage) => {
  const { status, body } = await postErase(request);
  expect(status).toBe(422);
  expect(body.error.message).toContain(expectedMessage);
});

test('a request beyond the hourly limit gives 422', async () => {
  const { token } = await server.signInAnonymously();
  await postErase({ token });
  await server.queryRows('update rate_limits set points = 120');
  expect((await postErase({ token })).status).toBe(422);
});

test('a request beyond the queue gives 422, and the queued ones succeed', async () => {
  const { token } = await server.signInAnonymously();
  let resumeModel;
  const firstResponse = new Promise((resolve) => (resumeModel = resolve));
  createPatch.mockImplementation((input) => firstResponse.then(() => fakeInpainter.createPatch(input)));
  const responses = await runConcurrently(9, () => postErase({ token }).finally(resumeModel));
  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(8).fill(200), 422]);
});

test('a closed connection aborts the signal of its patch', async () => {
  const { token } = await server.signInAnonymously();
  const client = new AbortController();
  let serverAbort;
  createPatch.mockImplementation((files, signal) => {
    serverAbort = once(signal, 'abort');
    client.abort();
    return serverAbort.then(() => fakeInpainter.createPatch(files));
  });
  const imageBase64 = await encodeImage(createLeftHalfMask());
  const response = fetch(`${server.url}/erase`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
    body: JSON.stringify({ imageBase64, maskBase64: imageBase64 }),
    signal: client.signal,
  });
  await expect(response).rejects.toThrow('aborted');
  await expect(serverAbort).resolves.toMatchObject([{ type: 'abort' }]);
});

test('without its model, the route names the missing file', async () => {
  createPatch.mockImplementation(
    createMiganInpainter({ MODELS_DIRECTORY: __dirname, ERASE_WORKER_COUNT: 1 }).createPatch,
  );
  const { status, body } = await postErase();
  expect(status).toBe(503);
  expect(body.error.message).toBe('migan_pipeline_v2_fp16.onnx is missing from MODELS_DIRECTORY');
});
