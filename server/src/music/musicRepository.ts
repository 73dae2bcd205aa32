import { MUSIC_FILES_PATH, type MusicQuery, type MusicSearchResult } from '@color-grading/contract';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

const PAGE_SIZE = 30;

export async function searchTracks(
  database: Database,
  { kind, text, genre, offset }: MusicQuery,
): Promise<MusicSearchResult> {
  const kindQuery = database.selectFrom('music_tracks').where('kind', '=', kind);
  let query = genre === undefined ? kindQuery : kindQuery.where('genre', '=', genre);
  // `strpos` takes the word literally, where `like` would treat % and _ as wildcards.
  for (const word of text.split(/\s+/)) {
    query = query.where(sql<number>`strpos(lower(concat_ws(' ', title, artist, genre)), lower(${word}))`, '>', 0);
  }
  const [rows, genreRows] = await Promise.all([
    query
      .select(['id', 'title', 'artist', 'license', 'genre', 'duration_ms as durationMs', 'file_name as fileName'])
      .orderBy('title')
      .orderBy('id')
      .offset(offset)
      .limit(PAGE_SIZE + 1)
      .execute(),
    kindQuery.select('genre').distinct().orderBy('genre').execute(),
  ]);
  return {
    tracks: rows
      .slice(0, PAGE_SIZE)
      .map(({ fileName, ...track }) => ({ ...track, previewUrl: `${MUSIC_FILES_PATH}/${fileName}` })),
    genres: genreRows.map((row) => row.genre),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
}

export async function saveTrack(database: Database, track: Tables['music_tracks']): Promise<void> {
  await database
    .insertInto('music_tracks')
    .values(track)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(track))
    .execute();
}
