import { readFile } from 'node:fs/promises';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';

/** Describes the tracks of a movie, given as a path or as bytes. */
export async function describeVideoFile(file) {
  const input = new Input({
    source: new BufferSource(typeof file === 'string' ? await readFile(file) : file),
    formats: ALL_FORMATS,
  });
  const video = await input.getPrimaryVideoTrack();
  const frameTimesMs = [];
  for await (const packet of new EncodedPacketSink(video).packets())
    frameTimesMs.push(Math.round(packet.timestamp * 1000));
  return {
    container: (await input.getFormat()).name,
    codec: await video.getCodec(),
    width: await video.getDisplayWidth(),
    height: await video.getDisplayHeight(),
    colorSpace: await video.getColorSpace(),
    frameTimesMs: frameTimesMs.sort((first, second) => first - second),
    audioCodec: await (await input.getPrimaryAudioTrack())?.getCodec(),
  };
}

export function getVideoFixture(name) {
  return `test/fixtures/video/${name}.mp4`;
}

/** Returns the index of the frame of the `counter` fixture that has the gray `code`. */
export function getCounterIndex(code) {
  return Math.round((code * 219) / 255 / 3);
}
