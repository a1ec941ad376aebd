import websocket from '@fastify/websocket';
import { limits, socketCloseCodes, socketPath } from '@music-discovery/contract';
import type { FastifyInstance } from 'fastify';
import { EventSubscription } from '../socket/event-subscription.ts';
import type { SocketEvent } from '../socket/events.ts';
import type { SocketRegistry } from '../socket/socket-registry.ts';
import type { ChatDependencies } from './send-message.ts';
import { SocketSession } from './socket-session.ts';

/** `closeTimeout` bounds the shutdown delay from a peer that ignores the closing handshake. */
const serverOptions = { maxPayload: limits.maxJsonBytes, closeTimeout: 2000 };

export function registerSocketRoute(
  app: FastifyInstance,
  dependencies: ChatDependencies,
  registry: SocketRegistry,
): void {
  const { config, dispatcher, logger } = dependencies;

  function handleEvent(event: SocketEvent): void {
    switch (event.type) {
      case 'message-stored':
        return dispatcher.handleEvent(event);
      case 'update':
        return registry.sendToUsers(event.userIds, event.frame);
      case 'access-revoked':
        return registry.closeRevokedSockets(event);
    }
  }

  // Without events a socket would miss messages and revocations. A closed one makes its app poll instead.
  const subscription = new EventSubscription({
    databaseUrl: config.DATABASE_URL,
    logger,
    onEvent: handleEvent,
    onListening: () => {
      dispatcher.resetQueues();
      registry.open();
    },
    onInterrupted: () => registry.close(),
  });
  app.addHook('onReady', () => subscription.start());
  app.addHook('onClose', () => subscription.stop());

  app.register(websocket, {
    options: serverOptions,
    // `ws` has already closed the socket with the matching code, such as 1009 for an oversized frame.
    errorHandler: (error) => logger.info({ reason: error.message }, 'Socket closed after a protocol error'),
    preClose: (done) => {
      for (const webSocket of app.websocketServer.clients) webSocket.close(socketCloseCodes.serverShutdown);
      app.websocketServer.close(done);
    },
  });
  app.after(() => {
    app.get(socketPath, { websocket: true }, (webSocket) => {
      new SocketSession(dependencies, registry, webSocket);
    });
  });
}
