import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createMailbox } from './mailbox.js';

/** A real SMTP server on loopback that keeps what it receives in a mailbox. */
export const startMailCatcher = async ({ port = 0 } = {}) => {
    const { addMessage, ...mailbox } = createMailbox();

    const receiveMessage = async (stream, { envelope }) => {
        const { subject, text, html } = await PostalMime.parse(await buffer(stream));
        for (const { address } of envelope.rcptTo) {
            addMessage({ to: address, subject, text, html });
        }
    };

    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        // The API's pooled connections stay open, so closing doesn't wait for them.
        closeTimeout: 1,
        onData: (stream, session, done) => receiveMessage(stream, session).then(() => done(), done),
    });
    await new Promise((resolve, reject) => {
        // The listener stays, since a client that resets its connection also emits 'error'.
        smtpServer.on('error', reject);
        smtpServer.listen(port, '127.0.0.1', resolve);
    });

    return {
        ...mailbox,
        port: smtpServer.server.address().port,
        stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
};
