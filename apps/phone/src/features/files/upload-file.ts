import {
  endpoints,
  parseApiError,
  type ApiClient,
  type Upload,
  type UploadKind,
} from '@music-discovery/contract';
import { NetworkError } from '../../api/api-client.ts';
import type { FileStorage, TransferOptions } from './file-storage.ts';
import type { LocalFile } from './media-picker.ts';
import { UploadRejectedError } from './upload-errors.ts';

const pollIntervalMs = 300;
const imageTimeoutMs = 60_000;

interface UploadDependencies {
  api: ApiClient;
  fileStorage: FileStorage;
}

/** Sends `file` to a new upload, and returns the upload's id. The server then processes it. */
export async function uploadFile(
  { api, fileStorage }: UploadDependencies,
  { kind, file, ...transferOptions }: { kind: UploadKind; file: LocalFile } & TransferOptions,
): Promise<string> {
  const { id, uploadUrl } = await api.callEndpoint(endpoints.createUpload, {
    body: { kind, fileName: file.fileName, sizeBytes: file.sizeBytes },
  });
  const response = await fileStorage
    .sendFile(file.uri, uploadUrl, transferOptions)
    .catch((error: unknown) => {
      throw new NetworkError(`The PUT of upload ${id} received no response`, { cause: error });
    });
  if (response.status >= 300) throw parseApiError(response);
  return id;
}

/** Polls until the upload is ready. Rejects with `UploadRejectedError` if its processing fails. */
export async function waitForUpload(api: ApiClient, uploadId: string, signal: AbortSignal): Promise<Upload> {
  while (!signal.aborted) {
    const upload = await api.callEndpoint(endpoints.getUpload, { params: { uploadId } });
    if (upload.state === 'ready') return upload;
    if (upload.state !== 'processing') throw new UploadRejectedError(upload.errorCode ?? 'processing_failed');
    await new Promise((resolve) => setTimeout(resolve, pollIntervalMs));
  }
  throw new Error(`Waiting for upload ${uploadId} was aborted`);
}

/**
 * Uploads an image while its form is saving, and returns the id of the processed upload.
 * It needs a timeout, because iOS waits for a lost connection for up to 7 days.
 */
export async function uploadImage(
  dependencies: UploadDependencies,
  kind: 'avatar' | 'cover',
  file: LocalFile,
): Promise<string> {
  const signal = AbortSignal.timeout(imageTimeoutMs);
  const uploadId = await uploadFile(dependencies, { kind, file, signal });
  await waitForUpload(dependencies.api, uploadId, signal);
  return uploadId;
}
