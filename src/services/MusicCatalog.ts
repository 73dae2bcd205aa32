import type { MusicQuery, MusicSearchResult } from '@color-grading/contract';
import type { PickedFile } from './PickedFile';

export type MusicTrack = MusicSearchResult['tracks'][number];

export interface MusicCatalog {
  searchTracks(query: MusicQuery, signal: AbortSignal): Promise<MusicSearchResult>;
  /** Returns the track's audio, which is downloaded when it is copied. */
  getTrackFile(track: MusicTrack, signal: AbortSignal): PickedFile;
}
