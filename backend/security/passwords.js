import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { dictionary } from '@zxcvbn-ts/language-common';
import { limitAsync } from 'es-toolkit';
import { createFieldError } from '../errors.js';

// Of OWASP's equivalent scrypt settings, the one that needs 16 MiB per hash rather than 128.
const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTES = 16;
const KEY_BYTES = 32;

// Leaves one of libuv's four threads free for the DNS look-ups of new database connections.
const MAX_CONCURRENT_HASHES = 3;

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
const PREDICTABLE_PASSWORD = /^(chalkbell\d*|(.{1,4})\2+)$/;

const runScrypt = limitAsync(promisify(scrypt), MAX_CONCURRENT_HASHES);

// Keyboards differ in whether they send an accented letter as one code point or two.
const deriveKey = (password, salt, cost) =>
    runScrypt(password.normalize('NFC'), salt, KEY_BYTES, cost);

/** Throws a 400 at the field `path` if `password` is easy to guess. */
export const rejectCommonPassword = (password, path) => {
    const lowerCasePassword = password.toLowerCase();
    if (COMMON_PASSWORDS.has(lowerCasePassword) || PREDICTABLE_PASSWORD.test(lowerCasePassword)) {
        throw createFieldError(path, 'That password is too easy to guess. Try three random words.');
    }
};

/** Returns `scrypt$N$r$p$salt$key`, so that the cost can be raised without a migration. */
export const hashPassword = async (password) => {
    const salt = randomBytes(SALT_BYTES);
    const key = await deriveKey(password, salt, SCRYPT_COST);
    const { N, r, p } = SCRYPT_COST;
    return ['scrypt', N, r, p, salt.toString('base64'), key.toString('base64')].join('$');
};

/** Takes as long without a `passwordHash`, so that timing doesn't reveal which accounts exist. */
export const verifyPassword = async (password, passwordHash) => {
    if (!passwordHash) {
        await hashPassword(password);
        return false;
    }
    const [, N, r, p, salt, expectedKey] = passwordHash.split('$');
    const cost = { N: Number(N), r: Number(r), p: Number(p) };
    const key = await deriveKey(password, Buffer.from(salt, 'base64'), cost);
    return timingSafeEqual(key, Buffer.from(expectedKey, 'base64'));
};
