import { escape } from 'es-toolkit';

const POLL_INTERVAL_MS = 1000;

const STYLES = `
:root { color-scheme: light dark; }
body { max-width: 640px; margin: auto; padding: 16px; background: light-dark(#f8f8f8, #0f0f0f); font: 15px/22px system-ui, sans-serif; }
article { margin: 12px 0; padding: 16px; border: 1px solid light-dark(#e0e0e0, #2c2c2e); border-radius: 16px; background: light-dark(#fff, #1c1c1e); overflow-wrap: anywhere; }
h1 { font-size: 24px; }
h2 { margin: 0; font-size: 17px; }
p { margin: 0; color: light-dark(#555, #aeaeb2); }
pre { font: inherit; white-space: pre-wrap; }
a { color: light-dark(#0062cb, #4db6ff); font-weight: 600; }`;

// The mailed page passes its fragment to chalkbell:// as the query, which only a phone handles.
const renderPreviewLink = (mailLink, previewUrl) => {
    const query = mailLink?.split('/sign-in#')[1];
    if (!query) {
        return '';
    }
    const href = `${previewUrl}/#link=${encodeURIComponent(`chalkbell://sign-in?${query}`)}`;
    return `<a href="${escape(href)}" target="_blank">Open the link in the preview</a>`;
};

const renderMessage = ({ to, subject, text, link, receivedAt }, previewUrl) => `<article>
<h2>${escape(subject)}</h2>
<p>To ${escape(to)} at ${receivedAt.toLocaleTimeString('en-GB')}</p>
<pre>${escape(text.trim())}</pre>
${renderPreviewLink(link, previewUrl)}
</article>`;

/** Lists `messages` as plain text, newest first, and reloads when another arrives. */
export const renderInboxPage = (messages, previewUrl) => `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Chalkbell inbox</title>
<link rel="icon" href="data:,">
<style>${STYLES}</style>
<h1>Inbox</h1>
${messages.length === 0 ? '<p>No mail yet. Ask for a code in the app and it appears here.</p>' : ''}
${messages
    .toReversed()
    .map((message) => renderMessage(message, previewUrl))
    .join('')}
<script>
setInterval(async () => {
    const response = await fetch('/message-count');
    if ((await response.json()) !== ${messages.length}) location.reload();
}, ${POLL_INTERVAL_MS});
</script>
</html>`;
