import { createHash } from 'node:crypto';

// Runs in the browser, since only the browser sees the link's fragment.
const SCRIPT = `
const { email, code } = Object.fromEntries(new URLSearchParams(location.hash.slice(1)));
if (email && /^[0-9a-f]{64}$/.test(code)) {
    document.querySelector('a').href = 'chalkbell://sign-in?' + new URLSearchParams({ email, code });
    document.querySelector('section').hidden = false;
}`;

/** The Content-Security-Policy source that allows the page's script. */
export const SIGN_IN_SCRIPT_SOURCE = `'sha256-${createHash('sha256').update(SCRIPT).digest('base64')}'`;

export const SIGN_IN_PAGE = `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Chalkbell</title>
<link rel="icon" href="data:,">
<style>
:root { --page: #f8f8f8; --card: #fff; --border: #e0e0e0; --text: #1a1a1a; --soft: #555; --brand: #6200ee; --on-brand: #fff; }
@media (prefers-color-scheme: dark) {
    :root { --page: #0f0f0f; --card: #1c1c1e; --border: #2c2c2e; --text: #f2f2f7; --soft: #aeaeb2; --brand: #bb86fc; --on-brand: #000; }
}
body { margin: 0; padding: 15vh 24px 24px; background: var(--page); color: var(--soft); font: 15px/22px system-ui, sans-serif; text-align: center; }
main { max-width: 340px; margin: auto; padding: 24px; background: var(--card); border: 1px solid var(--border); border-radius: 16px; }
header { color: var(--brand); font-size: 17px; font-weight: 800; }
h1 { margin: 12px 0; color: var(--text); font-size: 24px; line-height: 30px; }
p { margin: 0; }
a { display: block; margin: 20px 0; padding: 15px; border-radius: 14px; background: var(--brand); color: var(--on-brand); font-weight: 700; text-decoration: none; }
a:active { opacity: 0.8; }
</style>
</head>
<body>
<main>
<header>Chalkbell</header>
<h1>Nearly there</h1>
<section hidden>
<p>Tap the button on the phone where you asked for the email.</p>
<a>Open Chalkbell</a>
</section>
<p>On a different device, or no button? Type the six digits from the email into the app instead.</p>
</main>
<script>${SCRIPT}</script>
</body>
</html>`;
