import { limits } from '@music-discovery/contract';
import { createStore } from 'zustand/vanilla';
import type { Dependencies } from '../../dependencies.ts';
import { createStoredValue, type KeyValueStorage, type StoredValue } from '../../offline/stored-value.ts';
import type { LocalFile } from '../files/media-picker.ts';
import type { TrackDetails } from '../track-form/track-details.ts';

export const draftSteps = ['audio', 'cover', 'details', 'burst'] as const;

type DraftStep = (typeof draftSteps)[number];

export type DraftFileKind = 'audio' | 'cover';

export interface DraftFile {
  /** Unique for each picked file, because images are cached by URI. */
  relativePath: string;
  fileName: string;
  sizeBytes: number;
  /** Set once the server has all the bytes. */
  uploadId: string | null;
}

export interface Draft extends TrackDetails {
  id: string;
  step: DraftStep;
  audio: DraftFile;
  cover: DraftFile | null;
  /** Absent until the artist moves the Burst from its default. */
  burstStartMs?: number;
  hasPublishAttempt: boolean;
}

function suggestTitle(fileName: string): string {
  const title = fileName
    .normalize()
    .replace(/\.[^.]*$/, '')
    .replaceAll('_', ' ')
    .trim();
  return [...title].slice(0, limits.maxTitleLength).join('');
}

/** One user's drafts and their files. Every change is saved at once. */
export class DraftStore {
  readonly store = createStore<{ drafts: Draft[] }>(() => ({ drafts: [] }));
  readonly #dependencies: Pick<Dependencies, 'createUuid' | 'fileStorage'>;
  readonly #viewerId: string;
  readonly #storedDrafts: StoredValue<Draft[]>;

  constructor(
    dependencies: Pick<Dependencies, 'createUuid' | 'fileStorage'>,
    viewerId: string,
    storage: KeyValueStorage,
  ) {
    this.#dependencies = dependencies;
    this.#viewerId = viewerId;
    this.#storedDrafts = createStoredValue(storage, { key: 'drafts', formatVersion: 1 });
  }

  async restoreDrafts(): Promise<void> {
    this.store.setState({ drafts: (await this.#storedDrafts.readValue()) ?? [] });
  }

  findDraft(draftId: string | undefined): Draft | undefined {
    return this.store.getState().drafts.find((draft) => draft.id === draftId);
  }

  /** Returns the id of a new draft that is at its cover step. */
  async createDraft(audioFile: LocalFile): Promise<string> {
    const draft: Draft = {
      id: this.#dependencies.createUuid(),
      step: 'cover',
      audio: await this.#saveFile(audioFile),
      cover: null,
      title: suggestTitle(audioFile.fileName),
      explicit: false,
      lookingFor: null,
      hasPublishAttempt: false,
    };
    await this.#setDrafts([draft, ...this.store.getState().drafts]);
    return draft.id;
  }

  updateDraft(draftId: string, changes: Partial<Draft>): Promise<void> {
    const { drafts } = this.store.getState();
    return this.#setDrafts(drafts.map((draft) => (draft.id === draftId ? { ...draft, ...changes } : draft)));
  }

  async replaceFile(draftId: string, kind: DraftFileKind, localFile: LocalFile): Promise<void> {
    const previousFile = this.findDraft(draftId)?.[kind];
    const file = await this.#saveFile(localFile);
    await this.updateDraft(
      draftId,
      kind === 'audio' ? { audio: file, burstStartMs: undefined } : { cover: file },
    );
    await this.#deleteFile(previousFile);
  }

  async deleteDraft(draftId: string): Promise<void> {
    const draft = this.findDraft(draftId);
    await this.#setDrafts(this.store.getState().drafts.filter(({ id }) => id !== draftId));
    await this.#deleteFile(draft?.audio);
    await this.#deleteFile(draft?.cover);
  }

  async deleteAllDrafts(): Promise<void> {
    for (const draft of this.store.getState().drafts) await this.deleteDraft(draft.id);
  }

  #setDrafts(drafts: Draft[]): Promise<void> {
    this.store.setState({ drafts });
    return this.#storedDrafts.writeValue(drafts);
  }

  async #saveFile({ uri, fileName, sizeBytes }: LocalFile): Promise<DraftFile> {
    const relativePath = `drafts/${this.#viewerId}/${this.#dependencies.createUuid()}`;
    await this.#dependencies.fileStorage.saveFile(uri, relativePath);
    return { relativePath, fileName, sizeBytes, uploadId: null };
  }

  async #deleteFile(file: DraftFile | null | undefined): Promise<void> {
    if (file) await this.#dependencies.fileStorage.deleteFile(file.relativePath);
  }
}
