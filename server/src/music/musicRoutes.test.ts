import path from 'node:path';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer({
  variables: { MUSIC_DIRECTORY: path.join(__dirname, '../../../test/fixtures/video') },
});

beforeAll(() =>
  server.queryRows(`
    insert into music_tracks
    select number, 'music', 'Song ' || (100 + number), 'Band', 'CC0', case when number < 5 then 'Jazz' else 'Rock' end, 1000, 'counter.mp4'
    from generate_series(1, 40) as number`),
);

async function searchTracks(query) {
  const body = JSON.stringify({ kind: 'music', ...query });
  return (
    await fetch(`${server.url}/music/search`, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body })
  ).json();
}

test('two pages hold every track once', async () => {
  const firstPage = await searchTracks({});
  const secondPage = await searchTracks({ offset: firstPage.nextOffset });
  expect(new Set([...firstPage.tracks, ...secondPage.tracks].map(({ id }) => id)).size).toBe(40);
  expect(secondPage.nextOffset).toBeNull();
});

test('every word must match, in any order and letter case', async () => {
  expect((await searchTracks({ text: 'JAZZ 103' })).tracks).toMatchObject([{ title: 'Song 103' }]);
});

test('a genre narrows the tracks but not the list of genres', async () => {
  expect(await searchTracks({ genre: 'Jazz' })).toMatchObject({ tracks: { length: 4 }, genres: ['Jazz', 'Rock'] });
});

test.each(['%', 'S_ng', "'"])('the text %j is taken literally', async (text) => {
  expect((await searchTracks({ text })).tracks).toEqual([]);
});

test('a negative offset is refused', async () => {
  expect((await searchTracks({ offset: -1 })).error.code).toBe('invalidRequest');
});

test('audio is served with Range', async () => {
  const [{ previewUrl }] = (await searchTracks({})).tracks;
  const response = await fetch(server.url + previewUrl, { headers: { Range: 'bytes=4-7' } });
  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});

test('a path outside the music directory is not found', async () => {
  expect((await fetch(`${server.url}/music/files/..%2Fportrait_astronaut.jpg`)).status).toBe(404);
});
