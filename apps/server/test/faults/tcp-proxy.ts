import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Sits between the server and a service, so that a test can interrupt only its own connections. */
export class TcpProxy {
  #server = createServer((socket) => this.#handleConnection(socket));
  #sockets = new Set();
  #isDown = false;
  #targetUrl;

  /** Sets `url` to `targetUrl` with the proxy's address. */
  async start(targetUrl) {
    this.#targetUrl = new URL(targetUrl);
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(targetUrl);
    url.host = `127.0.0.1:${this.#server.address().port}`;
    this.url = url.href;
    return this;
  }

  stop() {
    this.#server.close();
    this.destroyConnections();
  }

  destroyConnections() {
    for (const socket of this.#sockets) socket.destroy();
  }

  /** Leaves the current connections open but forwards nothing more, like a host that has lost power. */
  stallConnections() {
    for (const socket of this.#sockets) socket.unpipe().resume();
  }

  /** Destroys all connections, and resets new ones until `runAction` has settled. */
  async runDuringOutage(runAction) {
    this.#isDown = true;
    this.destroyConnections();
    try {
      return await runAction();
    } finally {
      this.#isDown = false;
    }
  }

  #handleConnection(socket) {
    if (this.#isDown) return socket.resetAndDestroy();
    this.#sockets.add(socket);
    const targetSocket = connect(Number(this.#targetUrl.port), this.#targetUrl.hostname);
    pipeline(socket, targetSocket, socket, () => this.#sockets.delete(socket));
  }
}
