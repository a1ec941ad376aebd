import {
  ApiError,
  clientFrameSchema,
  idSchema,
  parseRoom,
  socketCloseCodes,
  type ClientFrame,
  type MessageInput,
} from '@music-discovery/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { attempt } from 'es-toolkit';
import type { WebSocket } from 'ws';
import { z } from 'zod';
import { convertServerError } from '../../http/errors.ts';
import type { Viewer } from '../../http/router.ts';
import { findViewer } from '../auth/sessions.ts';
import { ClientSocket } from '../socket/client-socket.ts';
import type { SocketRegistry } from '../socket/socket-registry.ts';
import { sendMessage, type ChatDependencies } from './send-message.ts';

const authenticationTimeoutMs = 10_000;

/** A revoked session closes its sockets through an event. An expired one is detected at this interval. */
const sessionCheckIntervalMs = millisecondsInHour;

/** Finds the message id in a frame that may be invalid in every other way. */
const messageIdSchema = z
  .object({ message: z.object({ id: idSchema }) })
  .transform(({ message }) => message.id);

function parseClientFrame(json: unknown): ClientFrame {
  const { data, error } = clientFrameSchema.safeParse(json);
  if (data) return data;
  const messages = error.issues.map((issue) => `${['frame', ...issue.path].join('/')} ${issue.message}`);
  throw new ApiError('invalid_input', messages.join(', '));
}

/** Implements the socket protocol for one connection. */
export class SocketSession {
  readonly #dependencies: ChatDependencies;
  readonly #registry: SocketRegistry;
  readonly #webSocket: WebSocket;
  readonly #socket: ClientSocket;
  readonly #authenticationTimer: NodeJS.Timeout;
  #sessionCheckTimer: NodeJS.Timeout | undefined;
  #viewer: Viewer | undefined;

  constructor(dependencies: ChatDependencies, registry: SocketRegistry, webSocket: WebSocket) {
    this.#dependencies = dependencies;
    this.#registry = registry;
    this.#webSocket = webSocket;
    this.#socket = new ClientSocket(webSocket, (text) => this.#handleText(text));
    this.#authenticationTimer = setTimeout(
      () => this.#socket.close(socketCloseCodes.authenticationTimeout),
      authenticationTimeoutMs,
    );
    webSocket.on('close', () => this.#handleClose());
  }

  #handleClose(): void {
    clearTimeout(this.#authenticationTimer);
    clearTimeout(this.#sessionCheckTimer);
    if (this.#viewer) this.#registry.removeSocket(this.#viewer, this.#socket);
  }

  async #handleText(text: string): Promise<void> {
    const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
    try {
      if (syntaxError) throw new ApiError('invalid_input', 'frame must be JSON');
      await this.#handleFrame(parseClientFrame(json));
    } catch (error) {
      this.#sendError(error, messageIdSchema.safeParse(json).data);
    }
  }

  async #handleFrame(frame: ClientFrame): Promise<void> {
    switch (frame.type) {
      case 'authenticate':
        return this.#authenticateSocket(frame.accessToken);
      case 'message.send':
        return this.#sendMessage(frame.room, frame.message);
      case 'ping':
        return this.#socket.sendFrame({ type: 'pong' });
    }
  }

  async #requireViewer(accessToken: string): Promise<Viewer> {
    const viewer = await findViewer(this.#dependencies, accessToken);
    if (viewer?.hasProfile) return viewer;
    throw new ApiError('unauthenticated', 'accessToken must belong to a valid session with a profile');
  }

  async #authenticateSocket(accessToken: string): Promise<void> {
    if (this.#viewer) throw new ApiError('invalid_input', 'The socket is already authenticated');
    const viewer = await this.#requireViewer(accessToken);
    if (this.#webSocket.readyState !== this.#webSocket.OPEN) return;
    if (!this.#registry.addSocket(viewer, this.#socket)) {
      return this.#socket.close(socketCloseCodes.tryAgainLater);
    }

    this.#viewer = viewer;
    clearTimeout(this.#authenticationTimer);
    this.#socket.sendFrame({ type: 'authenticated' });
    // A revocation that was published during the first check did not find this socket in the registry.
    await this.#checkSession(accessToken);
  }

  async #checkSession(accessToken: string): Promise<void> {
    this.#sessionCheckTimer = setTimeout(() => void this.#checkSession(accessToken), sessionCheckIntervalMs);
    try {
      await this.#requireViewer(accessToken);
    } catch (error) {
      this.#sendError(error);
      this.#socket.close(socketCloseCodes.tryAgainLater);
    }
  }

  async #sendMessage(room: string, input: MessageInput): Promise<void> {
    if (!this.#viewer) throw new ApiError('unauthenticated', 'authenticate must come before message.send');
    const { message, isRepeat } = await sendMessage(this.#dependencies, {
      viewerId: this.#viewer.viewerId,
      conversationId: parseRoom(room),
      message: input,
    });
    // The dispatcher delivers a message once, but the sender waits for an acknowledgement of each attempt.
    if (isRepeat) this.#socket.sendFrame({ type: 'message.new', room, message });
  }

  #sendError(error: unknown, messageId?: string): void {
    if (!(error instanceof ApiError)) {
      this.#dependencies.logger.error({ err: error }, 'Socket frame failed');
      return this.#sendError(convertServerError(error), messageId);
    }
    const { code, message, retryAfterSeconds } = error;
    this.#socket.sendFrame({ type: 'error', code, message, messageId, retryAfterSeconds });
    if (code === 'unauthenticated') this.#socket.close(socketCloseCodes.unauthenticated);
  }
}
