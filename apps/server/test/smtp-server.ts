import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it receives. */
export async function startSmtpServer(port = 0) {
  const receivedMails = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      receivedMails.push({ to: session.envelope.rcptTo[0].address, source: await text(stream) });
      callback();
    },
  });
  const listener = server.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    receivedMails,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
