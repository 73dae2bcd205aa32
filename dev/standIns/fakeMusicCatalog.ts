import { encodeAudioFile } from '../../generators/audio/encodeAudioFile';
import { STARTER_CATALOG } from '../../generators/audio/starterCatalog';
import type { FileSystem } from '../../src/services/FileSystem';
import type { MusicCatalog } from '../../src/services/MusicCatalog';

const TRACKS = STARTER_CATALOG.map((entry, index) => ({ ...entry, id: String(index), previewUrl: '' }));

/** Returns the starter catalog without a server. A track is synthesized when it is requested. */
export function createFakeMusicCatalog(fileSystem: FileSystem): MusicCatalog {
  return {
    searchTracks({ kind, text, genre }) {
      const kindTracks = TRACKS.filter((track) => track.kind === kind);
      const tracks = kindTracks.filter(
        (track) => track.genre === (genre ?? track.genre) && track.title.toLowerCase().includes(text.toLowerCase()),
      );
      return Promise.resolve({
        tracks,
        genres: [...new Set(kindTracks.map((track) => track.genre))],
        nextOffset: null,
      });
    },
    getTrackFile: ({ id }) => ({
      name: `${id}.m4a`,
      copyTo: async (path) => fileSystem.writeBytes(path, await encodeAudioFile(TRACKS[Number(id)])),
    }),
  };
}
