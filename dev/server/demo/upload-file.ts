import { endpoints, type ApiClient, type Upload, type UploadKind } from '@music-discovery/contract';
import { setTimeout } from 'node:timers/promises';

const pollIntervalMs = 200;

/** Polls an upload or a track until its job has ended. */
export async function waitUntilProcessed<Resource extends { state: string }>(
  getResource: () => Promise<Resource>,
): Promise<Resource> {
  let resource: Resource;
  do {
    await setTimeout(pollIntervalMs);
    resource = await getResource();
  } while (resource.state === 'processing');
  return resource;
}

interface DemoFile {
  kind: UploadKind;
  fileName: string;
  content: Buffer<ArrayBuffer>;
}

/** Uploads `content` as the app does, and returns the ready upload. */
export async function uploadFile(client: ApiClient, { kind, fileName, content }: DemoFile): Promise<Upload> {
  const { id, uploadUrl } = await client.callEndpoint(endpoints.createUpload, {
    body: { kind, fileName, sizeBytes: content.length },
  });
  await fetch(uploadUrl, { method: 'PUT', body: content });
  const upload = await waitUntilProcessed(() =>
    client.callEndpoint(endpoints.getUpload, { params: { uploadId: id } }),
  );
  if (upload.state !== 'ready') {
    throw new Error(`The upload of ${fileName} is ${upload.state}, with errorCode ${upload.errorCode}`);
  }
  return upload;
}
