import { magicLinkRequestSchema } from '../../common/rules/accountSchemas.js';
import { HttpError, createFieldError, parseInput } from '../errors.js';
import { createSignInMail } from '../mail/signInMail.js';
import { getCodeExpiry } from '../security/expiry.js';
import { generateSecret, generateShortCode, hashCode, hashText } from '../security/secrets.js';
import { SIGN_IN_PAGE } from '../views/signInPage.js';

const requireAllowedDomain = (email, allowedDomains) => {
    if (allowedDomains.length > 0 && !allowedDomains.includes(email.split('@')[1])) {
        const endings = allowedDomains.map((domain) => `@${domain}`).join(' or ');
        throw createFieldError('email', `Use your school email address, ending in ${endings}.`);
    }
};

export const createSignInMailController = ({ models, mailer, settings, clock, rateLimits }) => ({
    sendSignInMail: async (request, response) => {
        const { ip } = request;
        const { email } = parseInput(magicLinkRequestSchema, request.body);
        requireAllowedDomain(email, settings.allowedEmailDomains);
        await rateLimits.mailsPerEmail.countAttempt(email);
        await rateLimits.mailsPerIp.countAttempt(ip);

        const shortCode = generateShortCode();
        const linkCode = generateSecret();
        await models.signInCodes.insertCodes({
            emailHash: hashText(email),
            shortCodeHash: hashCode(email, shortCode),
            linkCodeHash: hashCode(email, linkCode),
            expiresAt: getCodeExpiry(clock.now()),
        });
        try {
            await mailer.sendMail(
                createSignInMail({ email, shortCode, linkCode, publicUrl: settings.publicUrl }),
            );
        } catch (cause) {
            await rateLimits.mailsPerEmail.refundAttempt(email);
            throw new HttpError(
                503,
                "We couldn't send the email. Check the address, or try again soon.",
                { cause },
            );
        }
        response.status(202).json({});
    },

    // School mail scanners fetch links, so this page neither checks nor consumes the code.
    showSignInPage: (request, response) => {
        response.send(SIGN_IN_PAGE);
    },
});
