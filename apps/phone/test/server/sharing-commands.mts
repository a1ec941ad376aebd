import { buildBurstKey, buildImageKey } from '../../../server/src/features/media/media-keys.ts';
import { createTrack } from '../../../server/test/factories.ts';
import { generateImage, generateToneM4a } from '../../../server/test/media-generators.ts';

export function createSharingCommands({ clock, database, mediaStore }) {
  return {
    /** A published track with the real cover and Burst files that a share video needs. */
    async createRenderableTrack(overrides) {
      const track = await createTrack(database, { publishedAt: clock.getNow(), ...overrides });
      mediaStore.files.set(buildImageKey(track.coverUploadId, 'full'), await generateImage());
      mediaStore.files.set(buildBurstKey(track.id, track.burstStartMs), await generateToneM4a(15));
      return track;
    },
  };
}
