import { endpoints } from '@music-discovery/contract';
import { createUser } from '../../apps/server/test/factories.ts';
import { generateImage, generateToneM4a } from '../../apps/server/test/media-generators.ts';
import { uploadFile, waitUntilProcessed } from '../../dev/server/demo/upload-file.ts';

/** Publishes 40 seconds of the rising tone as a new artist, and returns the track. */
export async function publishToneTrack(server, { title = 'Tone', burstStartSeconds = 0 } = {}) {
  const { handle } = await createUser(server.database);
  const artist = await server.signIn(handle);
  const [audioUpload, coverUpload] = await Promise.all([
    uploadFile(artist, { kind: 'audio', fileName: 'tone.m4a', content: await generateToneM4a(40) }),
    uploadFile(artist, { kind: 'cover', fileName: 'cover.jpg', content: await generateImage() }),
  ]);
  const { id: trackId } = await artist.callEndpoint(endpoints.createTrack, {
    body: {
      audioUploadId: audioUpload.id,
      coverUploadId: coverUpload.id,
      title,
      genre: 'pop',
      explicit: false,
      burstStartMs: burstStartSeconds * 1000,
    },
  });
  await artist.callEndpoint(endpoints.publishTrack, { params: { trackId } });
  return waitUntilProcessed(() => artist.callEndpoint(endpoints.getTrack, { params: { trackId } }));
}
