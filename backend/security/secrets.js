import { createHash, randomBytes, randomInt } from 'node:crypto';
import { CODE_LENGTH, INVITE_CODE_LENGTH } from '../../common/rules/accountSchemas.js';

// Without 0, O, 1, I and L, which are misread when copied from a whiteboard.
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const generateText = (alphabet, length) =>
    Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** 256 random bits in hexadecimal, for bearer tokens and link codes. */
export const generateSecret = () => randomBytes(32).toString('hex');

export const generateShortCode = () => generateText('0123456789', CODE_LENGTH);

export const generateInviteCode = () => generateText(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);

export const hashText = (text) => createHash('sha256').update(text).digest('hex');

/** Includes the address, so that equal six-digit codes don't share a hash. */
export const hashCode = (email, code) => hashText(`${email} ${code}`);
