import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { setDefaultCACertificates } from 'node:tls';
import { generate } from 'selfsigned';
import { onTestFinished } from 'vitest';

const certificate = await generate([{ name: 'commonName', value: 'loopback' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});

/** An HTTP/2 and HTTP/1.1 server on loopback, whose certificate this process trusts. It closes with the test. */
export async function startTlsServer() {
  setDefaultCACertificates([certificate.cert]);
  const server = createSecureServer({ key: certificate.private, cert: certificate.cert, allowHTTP1: true });
  const sockets = [];
  server.on('secureConnection', (socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  return { server, url: `https://127.0.0.1:${server.address().port}`, certificate: certificate.cert };
}
