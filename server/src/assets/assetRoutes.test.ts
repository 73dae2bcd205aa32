import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import { setUpTestServer } from '../../test/testServer';

const directory = mkdtempSync(`${tmpdir()}/color-grading-assets-`);
const server = setUpTestServer({ variables: { ASSETS_DIRECTORY: `${directory}/assets` } });

beforeAll(() => {
  mkdirSync(`${directory}/assets/looks`, { recursive: true });
  for (const path of ['outside.txt', 'assets/.hidden', 'assets/looks/a.lut'])
    writeFileSync(`${directory}/${path}`, '0123456789');
  writeFileSync(`${directory}/assets/manifest.json`, '{"assets":[]}');
});
afterAll(() => rmSync(directory, { recursive: true }));

const fetchAsset = (options?, query = '') => fetch(`${server.url}/assets/looks/a.lut${query}`, options);

/** Unlike `fetch`, this neither normalizes `path` nor adds cache headers. */
async function getRawStatus(path, headers?) {
  const [response] = await once(http.get(server.url, { path, headers }), 'response');
  return response.resume().statusCode;
}

test('a cache must revalidate the manifest', async () => {
  const { body, headers } = await server.getJson('/assets/manifest.json');
  expect(body).toEqual({ assets: [] });
  expect(headers.get('Cache-Control')).toBe('public, max-age=0');
});

test('a file addressed by its hash is immutable', async () => {
  expect((await fetchAsset({}, '?sha256=abc')).headers.get('Cache-Control')).toMatch(
    /^public, max-age=\d{8}, immutable$/,
  );
});

test('a range request returns those bytes', async () => {
  const response = await fetchAsset({ headers: { Range: 'bytes=2-4' } });
  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test('a range beyond the end returns 416 with the size', async () => {
  const response = await fetchAsset({ headers: { Range: 'bytes=20-' } });
  expect([response.status, response.headers.get('Content-Range')]).toEqual([416, 'bytes */10']);
});

test('a matching ETag returns 304', async () => {
  const etag = (await fetchAsset()).headers.get('ETag');
  expect(await getRawStatus('/assets/looks/a.lut', { 'If-None-Match': etag })).toBe(304);
});

test.each(['PUT', 'POST', 'DELETE'])('%s on an asset has no route', async (method) => {
  expect((await fetchAsset({ method })).status).toBe(404);
});

test.each([
  '../outside.txt',
  '%2e%2e/outside.txt',
  'looks/..%2f..%2foutside.txt',
  '.hidden',
  'looks',
  'looks/',
  'missing',
])('the path %s is not found', async (path) => {
  expect(await getRawStatus(`/assets/${path}`)).toBe(404);
});

test.each(['%00', '%ff'])('the malformed path %s is refused', async (path) => {
  expect(await getRawStatus(`/assets/${path}`)).toBe(400);
});
