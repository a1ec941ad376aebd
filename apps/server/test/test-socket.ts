import { formatRoom, socketPath } from '@music-discovery/contract';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A real WebSocket client that records the frames it receives. */
export class TestSocket {
  frames = [];

  constructor(baseUrl, options) {
    this.webSocket = new WebSocket(baseUrl + socketPath, options);
    this.webSocket.on('message', (data) => this.frames.push(JSON.parse(data)));
    // An error is followed by `close`, whose code the tests check.
    this.webSocket.on('error', () => {});
    this.closeCode = new Promise((resolve) => this.webSocket.on('close', resolve));
  }

  get messages() {
    return this.frames.filter((frame) => frame.type === 'message.new').map((frame) => frame.message);
  }

  sendFrame(frame) {
    this.webSocket.send(JSON.stringify(frame));
  }

  /** Resolves with the first matching frame at or after `startIndex`. Rejects if the socket closes first. */
  async waitForFrame(isMatch, startIndex = 0) {
    while (!this.frames.slice(startIndex).some(isMatch)) {
      const event = await Promise.race([once(this.webSocket, 'message'), this.closeCode]);
      if (typeof event === 'number') throw new Error(`The socket closed with code ${event}`);
    }
    return this.frames.slice(startIndex).find(isMatch);
  }

  async waitForMessage(messageId) {
    return (await this.waitForFrame((frame) => frame.message?.id === messageId)).message;
  }

  async authenticate(accessToken) {
    this.sendFrame({ type: 'authenticate', accessToken });
    await this.waitForFrame((frame) => frame.type === 'authenticated');
  }

  /** Resolves once the server has handled every earlier frame. */
  async exchangePing() {
    this.sendFrame({ type: 'ping' });
    await this.waitForFrame((frame) => frame.type === 'pong', this.frames.length);
  }

  /** Resolves with the `message.new` or `error` frame for the message. */
  sendMessage(conversationId, overrides) {
    const message = { id: randomUUID(), body: 'Hello', ...overrides };
    this.sendFrame({ type: 'message.send', room: formatRoom(conversationId), message });
    return this.waitForFrame(
      (frame) => frame.message?.id === message.id || frame.messageId === message.id,
      this.frames.length,
    );
  }
}
