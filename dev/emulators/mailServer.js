import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Mail to this domain is refused, to show how the app handles that. */
const REJECTED_DOMAIN = '@rejected.test';

/** Returns the text of a single-part message. */
const decodeBody = message => {
  const separatorIndex = message.indexOf('\r\n\r\n');
  const headers = message.slice(0, separatorIndex);
  const body = message.slice(separatorIndex).trim();
  if (/^content-transfer-encoding: base64/im.test(headers)) {
    return Buffer.from(body, 'base64').toString();
  }
  if (/^content-transfer-encoding: quoted-printable/im.test(headers)) {
    return decodeURIComponent(
      body.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'),
    );
  }
  return body;
};

/**
 * Starts an SMTP server that prints each sign-in code, and an HTTP inbox that
 * answers `/?to=ADDRESS` with that address's [{ to, text, code }], oldest first.
 */
export const startMailServer = async ({ host, ports, inboxUrl }) => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, callback) =>
      callback(
        address.endsWith(REJECTED_DOMAIN) ? new Error('No such user') : null,
      ),
    onData: (stream, { envelope }, callback) =>
      readText(stream)
        .then(message => {
          const to = envelope.rcptTo[0].address;
          const text = decodeBody(message);
          const [code] = text.match(/\d{6}/);
          messages.push({ to, text, code });
          console.log(`Sign-in code for ${to}: ${code}`);
        })
        .then(callback, callback),
  });
  const inboxServer = createServer((request, response) => {
    const to = new URL(request.url, inboxUrl).searchParams.get('to');
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(messages.filter(message => message.to === to)));
  });
  await Promise.all([
    once(smtpServer.listen(ports.smtp, host), 'listening'),
    once(inboxServer.listen(ports.inbox, host), 'listening'),
  ]);
};
