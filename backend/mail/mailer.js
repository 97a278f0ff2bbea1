import nodemailer from 'nodemailer';

// A pool keeps a class that signs up at once within a mail server's connection limit. The timeouts
// report a dead server before the app's own 15 s do. SMTP_URL's query overrides any of these.
const TRANSPORT_DEFAULTS = {
    pool: true,
    maxConnections: 5,
    dnsTimeout: 5000,
    connectionTimeout: 5000,
    greetingTimeout: 8000,
    socketTimeout: 12_000,
};

export const createMailer = ({ smtpUrl, mailFrom }) => {
    const url = new URL(smtpUrl);
    url.search = new URLSearchParams({
        ...TRANSPORT_DEFAULTS,
        ...Object.fromEntries(url.searchParams),
    });
    return nodemailer.createTransport(url.href, { from: mailFrom });
};
