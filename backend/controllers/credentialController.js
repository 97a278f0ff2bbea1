import {
    CODE_LENGTH,
    passwordChangeSchema,
    passwordSignInSchema,
    verifyRequestSchema,
} from '../../common/rules/accountSchemas.js';
import { HttpError, createFieldError, createNotFoundError, parseInput } from '../errors.js';
import { hashPassword, rejectCommonPassword, verifyPassword } from '../security/passwords.js';
import { generateSecret, hashCode, hashText } from '../security/secrets.js';
import { toUserView } from '../views/accountViews.js';

const MAX_WRONG_ATTEMPTS_PER_CODE = 5;

const createWrongCodeError = () =>
    createFieldError('code', 'That code is wrong or too old. Check it, or ask for a new one.', 401);

const createWrongCredentialsError = () =>
    new HttpError(401, "That email address and password don't match.");

export const createCredentialController = ({ models, clock, rateLimits }) => {
    /** Returns the id of the matching code, or null. A link code is exempt from the limits. */
    const matchCode = (email, code) => {
        const guess = {
            emailHash: hashText(email),
            codeHash: hashCode(email, code),
            now: clock.now(),
        };
        if (code.length > CODE_LENGTH) {
            return models.signInCodes.matchLinkCode(guess);
        }
        return rateLimits.wrongShortCodes.limitWrongGuesses(email, () =>
            models.signInCodes.matchShortCode({
                ...guess,
                maxWrongAttempts: MAX_WRONG_ATTEMPTS_PER_CODE,
            }),
        );
    };

    /** Returns the account's credentials if `password` is right, or null. */
    const matchPassword = (email, password) =>
        rateLimits.wrongPasswords.limitWrongGuesses(email, async () => {
            const credentials = await models.users.findCredentials(email);
            return (await verifyPassword(password, credentials?.passwordHash)) ? credentials : null;
        });

    const setPassword = async (user, password) => {
        const passwordHash = await hashPassword(password);
        await models.users.replacePassword({ userId: user.id, passwordHash });
        return { user, passwordHash };
    };

    const issueToken = async ({ user, passwordHash }) => {
        const now = clock.now();
        const token = generateSecret();
        const tokenHash = hashText(token);
        if (!(await models.tokens.insertToken({ tokenHash, userId: user.id, passwordHash, now }))) {
            throw createWrongCredentialsError();
        }
        return { token, user: toUserView(user, now.getFullYear()) };
    };

    const signInWithCode = async (request, response) => {
        const { email, code, password, displayName } = parseInput(
            verifyRequestSchema,
            request.body,
        );
        if (password) {
            rejectCommonPassword(password, 'password');
        }
        const codeId = await matchCode(email, code);
        if (!codeId) {
            throw createWrongCodeError();
        }
        let credentials = await models.users.findCredentials(email);
        if (!credentials && !displayName) {
            throw createNotFoundError("There's no account with that email address.");
        }
        if (!(await models.signInCodes.consumeCodes(hashText(email), codeId))) {
            throw createWrongCodeError();
        }
        credentials ??= await models.users.insertUser({ email, displayName, now: clock.now() });
        if (password) {
            credentials = await setPassword(credentials.user, password);
        }
        response.json(await issueToken(credentials));
    };

    const signInWithPassword = async (request, response) => {
        const { email, password } = parseInput(passwordSignInSchema, request.body);
        const credentials = await rateLimits.wrongPasswordsPerIp.limitWrongGuesses(request.ip, () =>
            matchPassword(email, password),
        );
        if (!credentials) {
            throw createWrongCredentialsError();
        }
        response.json(await issueToken(credentials));
    };

    const changePassword = async (request, response) => {
        const { currentPassword, newPassword } = parseInput(passwordChangeSchema, request.body);
        rejectCommonPassword(newPassword, 'newPassword');
        if (!(await matchPassword(request.user.email, currentPassword))) {
            // Not a 401, which would sign the member out.
            throw createFieldError('currentPassword', "That isn't your current password.");
        }
        response.json(await issueToken(await setPassword(request.user, newPassword)));
    };

    const signOut = async (request, response) => {
        await models.tokens.revokeToken(request.tokenHash);
        response.status(204).end();
    };

    return { signInWithCode, signInWithPassword, changePassword, signOut };
};
