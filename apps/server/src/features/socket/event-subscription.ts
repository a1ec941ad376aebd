import pg from 'pg';
import type { Logger } from 'pino';
import { eventChannel, type SocketEvent } from './events.ts';

const reconnectDelayMs = 500;
const probeIntervalMs = 15_000;
const responseTimeoutMs = 5000;

interface SubscriptionOptions {
  databaseUrl: string;
  logger: Logger;
  onEvent: (event: SocketEvent) => void;
  /** Every event that is published from now on arrives, until `onInterrupted`. */
  onListening: () => void;
  onInterrupted: () => void;
}

/** Holds this process's LISTEN connection, and replaces it when it is lost. */
export class EventSubscription {
  readonly #options: SubscriptionOptions;
  #client: pg.Client | undefined;
  /** Probes the connection while there is one, and reconnects while there is none. */
  #timer: NodeJS.Timeout | undefined;

  constructor(options: SubscriptionOptions) {
    this.#options = options;
  }

  /** Resolves after the first attempt, whether it succeeded or not. */
  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.#options.databaseUrl,
      connectionTimeoutMillis: responseTimeoutMs,
      query_timeout: responseTimeoutMs,
    });
    this.#client = client;
    const handleError = (error: unknown): void => this.#handleConnectionLoss(client, error);
    const sendListenCommand = (): Promise<unknown> => client.query(`LISTEN ${eventChannel}`);
    client.on('error', handleError);
    client.on('notification', ({ payload = '' }) =>
      this.#options.onEvent(JSON.parse(payload) as SocketEvent),
    );
    try {
      await client.connect();
      await sendListenCommand();
    } catch (error) {
      handleError(error);
    }
    if (client !== this.#client) return;

    // Repeating LISTEN changes nothing, and detects a half-open connection.
    this.#timer = setInterval(() => void sendListenCommand().catch(handleError), probeIntervalMs);
    this.#options.onListening();
  }

  async stop(): Promise<void> {
    clearTimeout(this.#timer);
    const client = this.#client;
    this.#client = undefined;
    await client?.end();
  }

  #handleConnectionLoss(client: pg.Client, error: unknown): void {
    if (client !== this.#client) return;
    this.#options.logger.warn({ reason: String(error) }, 'LISTEN connection lost');
    void this.stop();
    this.#options.onInterrupted();
    this.#timer = setTimeout(() => void this.start(), reconnectDelayMs);
  }
}
