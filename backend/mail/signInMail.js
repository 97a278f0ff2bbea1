import { escape } from 'es-toolkit';
import { CODE_LIFETIME_MINUTES } from '../security/expiry.js';

const SAFETY_NOTE =
    `You can use this email once, within ${CODE_LIFETIME_MINUTES} minutes. Don't share it with ` +
    "anyone, not even a club admin. If you didn't ask for it, you can ignore it.";

const renderText = (shortCode, link) => `Your Chalkbell code is ${shortCode}

Type the code into the app, or open this link on the same phone:
${link}

${SAFETY_NOTE}
`;

const renderHtml = (shortCode, link) => `<!doctype html>
<html lang="en-GB">
<body style="margin:0;padding:24px;background:#f8f8f8;color:#1a1a1a;font:15px/22px Arial,sans-serif">
<div style="max-width:420px;margin:auto;padding:24px;background:#ffffff;border:1px solid #e0e0e0;border-radius:16px">
<h1 style="margin:0;font-size:17px">Your Chalkbell code</h1>
<p style="margin:20px 0;font-size:32px;line-height:36px;font-weight:800;letter-spacing:6px">${shortCode}</p>
<p>Type the code into the app, or tap the button on the same phone.</p>
<p><a href="${escape(link)}" style="display:block;padding:15px;border-radius:14px;background:#6200ee;color:#ffffff;font-weight:700;text-align:center;text-decoration:none">Open Chalkbell</a></p>
<p style="margin-bottom:0;color:#555555;font-size:13px">${SAFETY_NOTE}</p>
</div>
</body>
</html>`;

export const createSignInMail = ({ email, shortCode, linkCode, publicUrl }) => {
    // A browser never sends the fragment, so the code reaches no proxy's or web filter's log.
    const link = `${publicUrl}/sign-in#${new URLSearchParams({ email, code: linkCode })}`;
    return {
        to: email,
        subject: `${shortCode} is your Chalkbell code`,
        text: renderText(shortCode, link),
        html: renderHtml(shortCode, link),
    };
};
