import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  /** The sign-in code: the line of the message that has only digits. */
  code: string | undefined;
  message: string;
}

interface MailReceiver {
  url: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It delivers nothing. */
export async function startMailReceiver(onMail: (mail: ReceivedMail) => void): Promise<MailReceiver> {
  const receiver = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      text(stream).then((message) => {
        onMail({ recipient: envelope.rcptTo[0].address, code: /^\d+$/m.exec(message)?.[0], message });
        callback();
      }, callback);
    },
  });
  const server = receiver.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => receiver.close(resolve)),
  };
}
