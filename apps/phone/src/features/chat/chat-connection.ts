import {
  ApiError,
  endpoints,
  formatRoom,
  socketPath,
  type ApiClient,
  type ClientFrame,
  type Message,
  type MessageInput,
  type ServerFrame,
} from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import { isOnlineInForeground } from '../../offline/device-status.ts';

const heartbeatIntervalMs = 25_000;
const responseTimeoutMs = 8000;
const pollIntervalMs = 10_000;
const initialReconnectDelayMs = 1000;
const maxReconnectDelayMs = 30_000;

interface ChatConnectionOptions extends Pick<
  Dependencies,
  'apiBaseUrl' | 'createWebSocket' | 'deviceStatus'
> {
  api: ApiClient;
  getAccessToken: () => string;
  /** Can be called more than once for a message. */
  onMessage: (message: Message) => void;
  /** Called when the server's chat data may differ from the app's: after a reconnect, an update or a poll interval. */
  onStale: () => void;
}

/** `idle` is stopped, offline or in the background. `connecting` and `waiting` both poll. */
type ConnectionState = 'idle' | 'connecting' | 'connected' | 'waiting';

interface PendingSend {
  messageId: string;
  /** `undefined` means that the socket was lost before the server responded. */
  resolve: (result: Message | ApiError | undefined) => void;
}

/** The user's one socket, with a fallback to polling and HTTP while it is down. */
export class ChatConnection {
  readonly #options: ChatConnectionOptions;
  #state: ConnectionState = 'idle';
  #socket: WebSocket | undefined;
  #pendingSend: PendingSend | undefined;
  #failureCount = 0;
  /** The timer of the current state's next step: a heartbeat, a response timeout or a reconnect. */
  #stepTimeoutId: ReturnType<typeof setTimeout> | undefined;
  #pollIntervalId: ReturnType<typeof setInterval> | undefined;
  #unsubscribeFromDeviceStatus: (() => void) | undefined;

  constructor(options: ChatConnectionOptions) {
    this.#options = options;
  }

  start(): void {
    this.#unsubscribeFromDeviceStatus = this.#options.deviceStatus.subscribe(() => this.#applyDeviceStatus());
    this.#applyDeviceStatus();
  }

  stop(): void {
    this.#unsubscribeFromDeviceStatus?.();
    this.#closeSocket('idle');
  }

  /** Resolves once the server has stored `message`. The caller sends one message at a time. */
  async sendMessage(conversationId: string, message: MessageInput): Promise<void> {
    const { api, onMessage } = this.#options;
    if (this.#state === 'connected') {
      const result = await this.#sendOverSocket(conversationId, message);
      if (result instanceof ApiError) throw result;
      if (result) return;
    }
    onMessage(await api.callEndpoint(endpoints.sendMessage, { params: { conversationId }, body: message }));
  }

  #sendOverSocket(conversationId: string, message: MessageInput): Promise<Message | ApiError | undefined> {
    const timeoutId = setTimeout(() => this.#handleSocketLoss(), responseTimeoutMs);
    return new Promise<Message | ApiError | undefined>((resolve) => {
      this.#pendingSend = { messageId: message.id, resolve };
      this.#sendFrame({ type: 'message.send', room: formatRoom(conversationId), message });
    }).finally(() => clearTimeout(timeoutId));
  }

  /** In the background the system suspends timers and sockets without an event, so messages arrive by push. */
  #applyDeviceStatus(): void {
    if (!isOnlineInForeground(this.#options.deviceStatus.getState())) this.#closeSocket('idle');
    else if (this.#state === 'idle') this.#openSocket();
  }

  #setState(state: ConnectionState): void {
    this.#state = state;
    if (state === 'connecting' || state === 'waiting') {
      this.#pollIntervalId ??= setInterval(this.#options.onStale, pollIntervalMs);
    } else {
      clearInterval(this.#pollIntervalId);
      this.#pollIntervalId = undefined;
    }
  }

  #scheduleStep(runStep: () => void, delayMs: number): void {
    clearTimeout(this.#stepTimeoutId);
    this.#stepTimeoutId = setTimeout(runStep, delayMs);
  }

  #openSocket(): void {
    const { apiBaseUrl, createWebSocket, getAccessToken } = this.#options;
    this.#setState('connecting');
    this.#scheduleStep(() => this.#handleSocketLoss(), responseTimeoutMs);
    this.#socket = createWebSocket(apiBaseUrl.replace(/^http/, 'ws') + socketPath);
    this.#socket.onopen = () => this.#sendFrame({ type: 'authenticate', accessToken: getAccessToken() });
    this.#socket.onmessage = ({ data }) => this.#handleFrame(JSON.parse(String(data)) as ServerFrame);
    this.#socket.onclose = () => this.#handleSocketLoss();
  }

  #closeSocket(nextState: 'idle' | 'waiting'): void {
    this.#setState(nextState);
    clearTimeout(this.#stepTimeoutId);
    this.#pendingSend?.resolve(undefined);
    if (!this.#socket) return;
    this.#socket.onopen = null;
    this.#socket.onmessage = null;
    this.#socket.onclose = null;
    this.#socket.close();
    this.#socket = undefined;
  }

  #handleSocketLoss(): void {
    this.#closeSocket('waiting');
    const maxDelayMs = Math.min(initialReconnectDelayMs * 2 ** this.#failureCount, maxReconnectDelayMs);
    this.#failureCount += 1;
    // The jitter prevents all clients from reconnecting at the same time after a server restart.
    this.#scheduleStep(() => this.#openSocket(), maxDelayMs * (0.5 + Math.random() / 2));
  }

  #sendFrame(frame: ClientFrame): void {
    this.#socket?.send(JSON.stringify(frame));
  }

  /** React Native does not expose WebSocket ping frames, so only this detects a half-open socket. */
  #sendHeartbeat(): void {
    this.#sendFrame({ type: 'ping' });
    this.#scheduleStep(() => this.#handleSocketLoss(), responseTimeoutMs);
  }

  #resolvePendingSend(messageId: string | undefined, result: Message | ApiError): void {
    if (this.#pendingSend?.messageId === messageId) this.#pendingSend?.resolve(result);
  }

  #handleFrame(frame: ServerFrame): void {
    const { onMessage, onStale } = this.#options;
    if (frame.type === 'authenticated') {
      this.#failureCount = 0;
      this.#setState('connected');
    }
    if (this.#state === 'connected') this.#scheduleStep(() => this.#sendHeartbeat(), heartbeatIntervalMs);

    switch (frame.type) {
      case 'authenticated':
      case 'conversation.updated':
      case 'connections.updated':
        return onStale();
      case 'message.new':
        onMessage(frame.message);
        return this.#resolvePendingSend(frame.message.id, frame.message);
      case 'error':
        // The requests that follow get a 401 if the session has ended, which signs the user out.
        if (frame.code === 'unauthenticated') onStale();
        return this.#resolvePendingSend(
          frame.messageId,
          new ApiError(frame.code, frame.message, { retryAfterSeconds: frame.retryAfterSeconds }),
        );
      case 'pong':
        return;
    }
  }
}
