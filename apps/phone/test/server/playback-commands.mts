import { Readable } from 'node:stream';
import { buildBurstKey } from '../../../server/src/features/media/media-keys.ts';
import { createTrack } from '../../../server/test/factories.ts';
import { generateImage, generateToneM4a } from '../../../server/test/media-generators.ts';
import {
  decodeAudio,
  measureDurationMs,
  measureToneStartMs,
} from '../../../server/test/media-measurements.ts';

export function createPlaybackCommands({ clock, database, mediaStore }) {
  async function createTrackWithBurstFile(overrides) {
    const track = await createTrack(database, { publishedAt: clock.getNow(), ...overrides });
    await mediaStore.writeFile(
      buildBurstKey(track.id, track.burstStartMs),
      Readable.from(Buffer.from('audio')),
    );
    return track;
  }

  return {
    /** Tracks titled "Song 1", "Song 2" and so on, whose Bursts can be downloaded but not decoded. */
    createTracksWithBurstFiles: (trackCount, overrides) =>
      Promise.all(
        Array.from({ length: trackCount }, (_, index) =>
          createTrackWithBurstFile({ title: `Song ${index + 1}`, ...overrides }),
        ),
      ),

    /** Both files are returned as base64. */
    generateToneAndCover: async (durationSeconds) => ({
      audio: (await generateToneM4a(durationSeconds)).toString('base64'),
      cover: (await generateImage()).toString('base64'),
    }),

    async measureTone(url) {
      const samples = await decodeAudio(await (await fetch(url)).bytes());
      return { startMs: measureToneStartMs(samples), durationMs: measureDurationMs(samples) };
    },
  };
}
