import { setTimeout as sleep } from 'node:timers/promises';

const WAIT_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 20;

/** `messages` holds `{ to, subject, text, html, code, link, receivedAt }`, oldest first. */
export const createMailbox = () => {
    const messages = [];
    const returnedMessages = new WeakSet();

    const addMessage = ({ to, subject = '', text = '', html = '' }) => {
        const code = /\b\d{6}\b/.exec(subject)?.[0];
        const link = /https?:\/\/\S+/.exec(text)?.[0];
        messages.push({ to, subject, text, html, code, link, receivedAt: new Date() });
    };

    /** Resolves with the newest message to `email`, once that is one it hasn't returned before. */
    const waitForMessage = async (email) => {
        const address = email.trim().toLowerCase();
        for (let elapsedMs = 0; elapsedMs < WAIT_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
            const message = messages.findLast(({ to }) => to === address);
            if (message && !returnedMessages.has(message)) {
                returnedMessages.add(message);
                return message;
            }
            await sleep(POLL_INTERVAL_MS);
        }
        throw new Error(`No new message for ${address} within ${WAIT_TIMEOUT_MS} ms`);
    };

    const waitForCode = async (email) => (await waitForMessage(email)).code;

    return { messages, addMessage, waitForMessage, waitForCode };
};
