/** The phone's connection to the real test server, which a test can disconnect or intercept. */
export class FakeNetwork {
  /** Each request that left the phone, as "METHOD /path". */
  requests = [];
  /** Replace it to delay, drop or stub a request. Its third parameter is the request's abort signal. */
  interceptRequest = (request, sendRequest) => sendRequest();
  #deviceStatus;
  #pendingResponses = [];
  #sockets = [];

  constructor(deviceStatus) {
    this.#deviceStatus = deviceStatus;
    deviceStatus.subscribe(({ isOnline }) => {
      if (!isOnline) this.#closeSockets();
    });
  }

  fetch = async (url, init) => {
    if (!this.#deviceStatus.getState().isOnline) throw new TypeError('Network request failed');
    const request = `${init.method} ${new URL(url).pathname}`;
    this.requests.push(request);
    const sendRequest = () => {
      // Without the app's timeout signal, a slow machine cannot fail a test.
      const response = nodeFetch(url, { ...init, signal: undefined });
      this.#pendingResponses.push(response);
      return response;
    };
    return this.interceptRequest(request, sendRequest, init.signal);
  };

  downloadBytes = async (url) => {
    const response = await this.fetch(url, { method: 'GET' });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  };

  createWebSocket = (url) => {
    const socket = new NodeWebSocket(url);
    this.#sockets.push(socket);
    if (!this.#deviceStatus.getState().isOnline) queueMicrotask(() => socket.close());
    return socket;
  };

  #closeSockets() {
    for (const socket of this.#sockets.splice(0)) socket.close();
  }

  async waitForResponses() {
    while (this.#pendingResponses.length > 0) await Promise.allSettled(this.#pendingResponses.splice(0));
  }
}
