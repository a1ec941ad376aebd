import { socketCloseCodes, type ServerFrame } from '@music-discovery/contract';
import type { Viewer } from '../../http/router.ts';
import { encodeFrame, type ClientSocket } from './client-socket.ts';
import type { RevokedAccess } from './events.ts';

/** The authenticated sockets of this process. */
export class SocketRegistry {
  /** Maps a user id to that user's sockets, and each socket to its session id. */
  readonly #socketsByUserId = new Map<string, Map<ClientSocket, string>>();
  #isOpen = false;

  open(): void {
    this.#isOpen = true;
  }

  /** Closes every socket, and rejects new ones until `open` is called. */
  close(): void {
    this.#isOpen = false;
    this.closeUserSockets([...this.#socketsByUserId.keys()], socketCloseCodes.tryAgainLater);
  }

  /** Returns false if the registry is closed. */
  addSocket({ viewerId, sessionId }: Viewer, socket: ClientSocket): boolean {
    if (!this.#isOpen) return false;
    const sockets = this.#socketsByUserId.get(viewerId) ?? new Map<ClientSocket, string>();
    this.#socketsByUserId.set(viewerId, sockets.set(socket, sessionId));
    return true;
  }

  removeSocket({ viewerId }: Viewer, socket: ClientSocket): void {
    const sockets = this.#socketsByUserId.get(viewerId);
    sockets?.delete(socket);
    if (sockets?.size === 0) this.#socketsByUserId.delete(viewerId);
  }

  hasAnySocket(userIds: string[]): boolean {
    return userIds.some((userId) => this.#socketsByUserId.has(userId));
  }

  sendToUsers(userIds: string[], frame: ServerFrame): void {
    const encodedFrame = encodeFrame(frame);
    this.#forEachSocket(userIds, (socket) => socket.sendEncodedFrame(encodedFrame));
  }

  closeUserSockets(userIds: string[], closeCode: number): void {
    this.#forEachSocket(userIds, (socket) => socket.close(closeCode));
  }

  closeRevokedSockets({ userId, sessionId }: RevokedAccess): void {
    this.#forEachSocket([userId], (socket, socketSessionId) => {
      if (!sessionId || sessionId === socketSessionId) socket.close(socketCloseCodes.unauthenticated);
    });
  }

  #forEachSocket(userIds: string[], visitSocket: (socket: ClientSocket, sessionId: string) => void): void {
    for (const userId of userIds) {
      for (const [socket, sessionId] of this.#socketsByUserId.get(userId) ?? []) {
        visitSocket(socket, sessionId);
      }
    }
  }
}
