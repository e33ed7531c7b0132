import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** `messages` holds the parsed mail, newest first. */
export async function startSmtpServer(port = 0) {
  const messages = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onData(stream, _session, callback) {
      simpleParser(stream, (error, message) => {
        if (!error) messages.unshift(message);
        callback(error);
      });
    },
  });
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const boundPort = smtp.server.address().port;
  return {
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    messages,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
