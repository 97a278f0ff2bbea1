import { z } from 'zod';

const REQUIRED_NAMES = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL'];
const PORT_MESSAGE = 'must be a port number from 0 to 65535';

const environmentSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string().includes('@', 'must contain an email address'),
    PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
    PORT: z.coerce
        .number(PORT_MESSAGE)
        .int(PORT_MESSAGE)
        .min(0, PORT_MESSAGE)
        .max(65535, PORT_MESSAGE)
        .default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: z
        .string()
        .refine(
            (value) => !['true', 'false'].includes(value),
            'must be the number of proxies, or their addresses separated by commas',
        )
        .default('0'),
    ALLOWED_EMAIL_DOMAINS: z.string().default(''),
});

const parseDomains = (list) =>
    list
        .split(',')
        .map((domain) => domain.trim().toLowerCase().replace(/^@/, ''))
        .filter(Boolean);

/** Throws an error that names each missing or invalid variable, never its value. */
export const readSettings = (environment) => {
    const values = Object.fromEntries(
        Object.keys(environmentSchema.shape).map((name) => [
            name,
            environment[name]?.trim() || undefined,
        ]),
    );
    const missingNames = REQUIRED_NAMES.filter((name) => !values[name]);
    if (missingNames.length > 0) {
        throw new Error(`Missing from the environment: ${missingNames.join(', ')}.`);
    }
    const { data, error } = environmentSchema.safeParse(values);
    if (error) {
        throw new Error(error.issues.map(({ path, message }) => `${path} ${message}.`).join(' '));
    }
    return {
        databaseUrl: data.DATABASE_URL,
        smtpUrl: data.SMTP_URL,
        mailFrom: data.MAIL_FROM,
        publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
        port: data.PORT,
        host: data.HOST,
        trustProxy: /^\d+$/.test(data.TRUST_PROXY) ? Number(data.TRUST_PROXY) : data.TRUST_PROXY,
        allowedEmailDomains: parseDomains(data.ALLOWED_EMAIL_DOMAINS),
    };
};
