import type { ServerFrame } from '@music-discovery/contract';
import type { WebSocket } from 'ws';

const heartbeatIntervalMs = 30_000;

/** A peer with more unsent bytes than this is disconnected. It then fetches its messages over HTTP. */
const maxSendBufferBytes = 1024 * 1024;

/** With this many received frames waiting, the socket stops reading until they are handled. */
const maxQueuedFrameCount = 16;

export function encodeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** A WebSocket with a heartbeat and bounded buffers, whose frames are handled one at a time, in order. */
export class ClientSocket {
  readonly #webSocket: WebSocket;
  readonly #handleFrame: (text: string) => Promise<void>;
  #queueTail = Promise.resolve();
  #queuedFrameCount = 0;
  #isAwaitingPong = false;
  #isClosedByServer = false;

  /** `handleFrame` must not reject. */
  constructor(webSocket: WebSocket, handleFrame: (text: string) => Promise<void>) {
    this.#webSocket = webSocket;
    this.#handleFrame = handleFrame;
    const heartbeatTimer = setInterval(() => this.#sendHeartbeat(), heartbeatIntervalMs);
    webSocket.on('close', () => clearInterval(heartbeatTimer));
    webSocket.on('pong', () => (this.#isAwaitingPong = false));
    // `ws` sends a pong for each ping, and pongs fill the send buffer like any other frame.
    webSocket.on('ping', () => this.#enforceSendBufferLimit());
    webSocket.on('message', (data: Buffer) => this.#enqueueFrame(data));
  }

  sendFrame(frame: ServerFrame): void {
    this.sendEncodedFrame(encodeFrame(frame));
  }

  sendEncodedFrame(encodedFrame: Buffer): void {
    this.#webSocket.send(encodedFrame, { binary: false });
    this.#enforceSendBufferLimit();
  }

  /** Also discards the frames that are waiting, and those that arrive during the closing handshake. */
  close(closeCode: number): void {
    this.#isClosedByServer = true;
    this.#webSocket.close(closeCode);
  }

  #enforceSendBufferLimit(): void {
    if (this.#webSocket.bufferedAmount > maxSendBufferBytes) this.#webSocket.terminate();
  }

  #sendHeartbeat(): void {
    if (this.#isAwaitingPong) return this.#webSocket.terminate();
    this.#isAwaitingPong = true;
    this.#webSocket.ping();
  }

  #enqueueFrame(data: Buffer): void {
    this.#queuedFrameCount += 1;
    if (this.#queuedFrameCount >= maxQueuedFrameCount) this.#webSocket.pause();
    this.#queueTail = this.#queueTail.then(async () => {
      if (!this.#isClosedByServer) await this.#handleFrame(data.toString());
      this.#queuedFrameCount -= 1;
      if (this.#queuedFrameCount === 0 && this.#webSocket.isPaused) this.#webSocket.resume();
    });
  }
}
