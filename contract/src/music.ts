import * as v from 'valibot';
import { defineEndpoint } from './endpoint';

export const MUSIC_FILES_PATH = '/music/files';
export const MAX_MUSIC_QUERY_LENGTH = 100;

const MAX_OFFSET = 1_000_000;

/** PostgreSQL text cannot hold the null character. */
const queryTextSchema = v.pipe(v.string(), v.maxLength(MAX_MUSIC_QUERY_LENGTH), v.excludes('\0'));

const musicQuerySchema = v.object({
  kind: v.picklist(['music', 'sfx']),
  /** Every word must occur in the title, the artist or the genre. */
  text: v.optional(queryTextSchema, ''),
  genre: v.optional(queryTextSchema),
  offset: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_OFFSET)), 0),
});

const trackSchema = v.object({
  id: v.string(),
  title: v.string(),
  artist: v.string(),
  license: v.string(),
  genre: v.string(),
  durationMs: v.number(),
  /** The whole track, relative to the server's address. */
  previewUrl: v.string(),
});

const searchResultSchema = v.object({
  tracks: v.array(trackSchema),
  /** Every genre of the requested kind. */
  genres: v.array(v.string()),
  nextOffset: v.nullable(v.number()),
});

export type MusicQuery = v.InferOutput<typeof musicQuerySchema>;
export type MusicSearchResult = v.InferOutput<typeof searchResultSchema>;

export const musicSearchEndpoint = defineEndpoint('post', '/music/search', musicQuerySchema, searchResultSchema);
