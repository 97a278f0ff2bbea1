import { once } from 'node:events';
import express from 'express';
import { renderInboxPage } from './inboxPage.js';
import { LOOPBACK_HOST } from './ports.js';

export const startInbox = async ({ mailbox, previewUrl, port }) => {
    const app = express();
    app.get('/', (request, response) =>
        response.send(renderInboxPage(mailbox.messages, previewUrl)),
    );
    app.get('/message-count', (request, response) => response.json(mailbox.messages.length));
    await once(app.listen(port, LOOPBACK_HOST), 'listening');
    return { url: `http://${LOOPBACK_HOST}:${port}` };
};
