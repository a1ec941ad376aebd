import { once } from 'es-toolkit';
import { test as baseTest } from './fixtures.ts';
import { generateImage, generateToneM4a } from './media-generators.ts';

/** A 32 s tone, encoded once per process. */
export const getDefaultAudio = once(() => generateToneM4a(32));

/** Adds fixtures that take real files through the HTTP API and the jobs, as `artist`. */
export const test = baseTest.extend({
  /** Returns the `Upload` after processing. */
  uploadFile: ({ artist, fetch, runJobs }, use) =>
    use(async (kind, bytes, fileName = 'file') => {
      const body = { kind, fileName, sizeBytes: bytes.length };
      const { id, uploadUrl } = await artist.client.createUpload({ body });
      const response = await fetch(uploadUrl, { method: 'PUT', body: bytes });
      if (!response.ok) throw new Error(`PUT returned ${response.status}: ${await response.text()}`);
      await runJobs();
      return artist.client.getUpload({ params: { uploadId: id } });
    }),

  createDraft: ({ artist, uploadFile }, use) =>
    use(async ({ audio, cover, fileName, ...fields } = {}) => {
      const audioUpload = await uploadFile('audio', audio ?? (await getDefaultAudio()), fileName);
      const coverUpload = await uploadFile('cover', cover ?? (await generateImage()));
      const uploadIds = { audioUploadId: audioUpload.id, coverUploadId: coverUpload.id };
      return artist.client.createTrack({
        body: { ...uploadIds, title: 'Untitled', genre: 'pop', explicit: false, ...fields },
      });
    }),

  createPublishedTrack: ({ artist, createDraft, runJobs }, use) =>
    use(async (options) => {
      const params = { trackId: (await createDraft(options)).id };
      await artist.client.publishTrack({ params });
      await runJobs();
      return artist.client.getTrack({ params });
    }),

  downloadFile: ({ fetch }, use) =>
    use(async (url) => {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
      return Buffer.from(await response.arrayBuffer());
    }),
});
