import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseBuffer } from 'music-metadata';
import * as v from 'valibot';
import type { Database } from '../database/database';
import { saveTrack } from './musicRepository';

/** The formats that both phones decode. */
const AUDIO_EXTENSIONS = ['.m4a', '.mp3', '.flac', '.wav'];
const SOUND_EFFECT_DIRECTORY = 'sfx';
const ID_HASH_LENGTH = 24;

const tagSchema = v.pipe(v.string('The tag is missing'), v.trim(), v.nonEmpty('The tag is empty'));
const tagsSchema = v.object({
  title: tagSchema,
  artist: tagSchema,
  genre: tagSchema,
  license: tagSchema,
  duration: v.number(),
});

async function importAudioFile(
  database: Database,
  musicDirectory: string,
  sourceDirectory: string,
  relativePath: string,
): Promise<void> {
  const bytes = await readFile(path.join(sourceDirectory, relativePath));
  const { common, format } = await parseBuffer(bytes, { path: relativePath }, { duration: true, skipCovers: true });
  const result = v.safeParse(tagsSchema, {
    ...common,
    genre: common.genre?.[0],
    license: common.license ?? common.copyright,
    duration: format.duration,
  });
  if (!result.success) throw new Error(v.summarize(result.issues));
  const { duration, ...tags } = result.output;

  const id = `trk_${createHash('sha256').update(bytes).digest('hex').slice(0, ID_HASH_LENGTH)}`;
  const fileName = id + path.extname(relativePath).toLowerCase();
  const partialPath = path.join(musicDirectory, `.${fileName}`);
  await writeFile(partialPath, bytes);
  await rename(partialPath, path.join(musicDirectory, fileName));
  const kind = relativePath.split(path.sep).includes(SOUND_EFFECT_DIRECTORY) ? 'sfx' : 'music';
  await saveTrack(database, { ...tags, id, kind, duration_ms: Math.round(duration * 1000), file_name: fileName });
}

/** Adds every audio file under `sourceDirectory` to the catalog, once. A failure affects only its own file. */
export async function importMusicDirectory(
  database: Database,
  musicDirectory: string,
  sourceDirectory: string,
): Promise<{ importedCount: number; failures: string[] }> {
  await mkdir(musicDirectory, { recursive: true });
  const paths = (await readdir(sourceDirectory, { recursive: true })).filter(
    (relativePath) =>
      AUDIO_EXTENSIONS.includes(path.extname(relativePath).toLowerCase()) &&
      !path.basename(relativePath).startsWith('.'),
  );
  const failures: string[] = [];
  for (const relativePath of paths) {
    await importAudioFile(database, musicDirectory, sourceDirectory, relativePath).catch((error: unknown) =>
      failures.push(`${relativePath}: ${String(error)}`),
    );
  }
  return { importedCount: paths.length - failures.length, failures };
}
