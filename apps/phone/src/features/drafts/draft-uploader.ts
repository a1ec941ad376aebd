import type { ApiClient, Upload } from '@music-discovery/contract';
import { createStore } from 'zustand/vanilla';
import { NetworkError } from '../../api/api-client.ts';
import { hasErrorCode } from '../../api/describe-error.ts';
import type { FileStorage } from '../files/file-storage.ts';
import { UploadRejectedError } from '../files/upload-errors.ts';
import { uploadFile, waitForUpload } from '../files/upload-file.ts';
import type { DraftFile, DraftFileKind, DraftStore } from './draft-store.ts';

export type UploadStatus =
  | { phase: 'sending'; fraction: number }
  | { phase: 'processing' }
  | { phase: 'ready'; upload: Upload }
  | { phase: 'failed'; error: unknown };

type FinalUploadStatus = Extract<UploadStatus, { phase: 'ready' | 'failed' }>;

interface UploadTask {
  draftId: string;
  kind: DraftFileKind;
  file: DraftFile;
  abortController: AbortController;
}

/** True if the file itself is invalid, so that a retry would fail too. */
export function isFileRejected(error: unknown): boolean {
  return error instanceof UploadRejectedError && error.code !== 'processing_failed';
}

/** Uploads the files of drafts. An upload continues after its screen closes. */
export class DraftUploader {
  /** Statuses by `DraftFile.relativePath`. */
  readonly store = createStore<Record<string, UploadStatus>>(() => ({}));
  readonly #runningTasks = new Map<UploadTask, Promise<FinalUploadStatus>>();
  readonly #api: ApiClient;
  readonly #fileStorage: FileStorage;
  readonly #draftStore: DraftStore;

  constructor(api: ApiClient, fileStorage: FileStorage, draftStore: DraftStore) {
    this.#api = api;
    this.#fileStorage = fileStorage;
    this.#draftStore = draftStore;
    draftStore.store.subscribe(() => this.#abortObsoleteTasks());
  }

  /** Starts the upload of `file`, joins the one that is running, or checks the one that the server has. */
  uploadDraftFile(draftId: string, kind: DraftFileKind, file: DraftFile): Promise<FinalUploadStatus> {
    for (const [task, result] of this.#runningTasks) {
      if (task.file.relativePath === file.relativePath) return result;
    }
    const task = { draftId, kind, file, abortController: new AbortController() };
    const result = this.#runTask(task);
    this.#runningTasks.set(task, result);
    return result;
  }

  abortUploads(): void {
    for (const task of this.#runningTasks.keys()) task.abortController.abort();
  }

  #abortObsoleteTasks(): void {
    for (const { draftId, kind, file, abortController } of this.#runningTasks.keys()) {
      const currentFile = this.#draftStore.findDraft(draftId)?.[kind];
      if (currentFile?.relativePath !== file.relativePath) abortController.abort();
    }
  }

  #isReady({ file }: UploadTask): boolean {
    return this.store.getState()[file.relativePath]?.phase === 'ready';
  }

  #setStatus({ file }: UploadTask, status: UploadStatus): void {
    this.store.setState({ [file.relativePath]: status });
  }

  async #runTask(task: UploadTask): Promise<FinalUploadStatus> {
    // `phase` remains 'ready' during a recheck, so that the Burst picker is not unmounted.
    if (!this.#isReady(task)) this.#setStatus(task, { phase: 'processing' });

    let status: FinalUploadStatus;
    try {
      status = {
        phase: 'ready',
        upload: (await this.#findPreviousUpload(task)) ?? (await this.#sendFile(task)),
      };
    } catch (error) {
      status = { phase: 'failed', error };
    }
    this.#runningTasks.delete(task);
    const isUnreachable = status.phase === 'failed' && status.error instanceof NetworkError;
    if (!isUnreachable || !this.#isReady(task)) this.#setStatus(task, status);
    return status;
  }

  /** Null if the file has to be sent: it never was, the server's copy expired, or its processing failed. */
  async #findPreviousUpload({ file, abortController }: UploadTask): Promise<Upload | null> {
    if (file.uploadId === null) return null;
    try {
      return await waitForUpload(this.#api, file.uploadId, abortController.signal);
    } catch (error) {
      const hasProcessingFailed = error instanceof UploadRejectedError && !isFileRejected(error);
      if (hasProcessingFailed || hasErrorCode(error, 'not_found')) return null;
      throw error;
    }
  }

  async #sendFile(task: UploadTask): Promise<Upload> {
    const { draftId, kind, file } = task;
    const { signal } = task.abortController;
    const uri = await this.#fileStorage.getFileUri(file.relativePath);
    if (uri === null) throw new UploadRejectedError('file_missing');

    const onProgress = (fraction: number): void => this.#setStatus(task, { phase: 'sending', fraction });
    onProgress(0);
    const uploadId = await uploadFile(
      { api: this.#api, fileStorage: this.#fileStorage },
      { kind, file: { ...file, uri }, onProgress, signal },
    );
    if (!signal.aborted) await this.#draftStore.updateDraft(draftId, { [kind]: { ...file, uploadId } });

    this.#setStatus(task, { phase: 'processing' });
    return waitForUpload(this.#api, uploadId, signal);
  }
}
