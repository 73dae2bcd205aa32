import { CHANNEL_COUNT, SAMPLE_RATE } from '../../src/domain/audio/audioFormat';
import type { CatalogEntry } from './starterCatalog';

const BIT_RATE = 160_000;

/** Synthesizes an entry as an M4A file with the tags that the server's import command reads. */
export async function encodeAudioFile({
  title,
  artist,
  genre,
  license,
  synthesize,
}: CatalogEntry): Promise<ArrayBuffer> {
  // The encoder is an ES module, and registers itself only with the ES module build of mediabunny.
  const { AudioSample, AudioSampleSource, BufferTarget, Mp4OutputFormat, Output, Quality, canEncodeAudio } =
    await import('mediabunny');
  if (!(await canEncodeAudio('aac'))) (await import('@mediabunny/aac-encoder')).registerAacEncoder();
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec: 'aac', quality: new Quality({ bitrate: BIT_RATE }) });
  output.addAudioTrack(source);
  output.setMetadataTags({ title, artist, genre, raw: { cprt: license } });
  await output.start();
  const sample = new AudioSample({
    data: synthesize(),
    format: 'f32',
    numberOfChannels: CHANNEL_COUNT,
    sampleRate: SAMPLE_RATE,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
  if (!output.target.buffer) throw new Error(`mediabunny produced no file for ${title}`);
  return output.target.buffer;
}
