import ExpoEnvironment from 'jest-expo/src/preset/nativeEnvironment.js';

/** The preset replaces the network globals with stubs, and the tests talk to a real server. */
export default class NetworkEnvironment extends ExpoEnvironment {
  constructor(...parameters) {
    super(...parameters);
    this.global.nodeFetch = globalThis.fetch;
    this.global.NodeWebSocket = globalThis.WebSocket;
  }
}
