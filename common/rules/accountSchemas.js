import { z } from 'zod';
import { ADULT_AGE, MAXIMUM_AGE, MINIMUM_AGE, getAge, isAdult } from './age.js';
import { FORMER_ADMIN_NAME } from './feed.js';
import {
    booleanSchema,
    createNumberSchema,
    createTextSchema,
    emailSchema,
    hasVisibleText,
    isStorableText,
} from './fieldSchemas.js';
import { normalizeName } from './membership.js';

export const SEXES = ['male', 'female'];
export const GOALS = ['maintain', 'gain', 'lose'];
export const CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;

export const ACCOUNT_LIMITS = {
    passwordLength: { min: 8, max: 128 },
    displayNameLength: { min: 1, max: 40 },
    clubNameLength: { min: 1, max: 60 },
    heightCm: { min: 100, max: 250 },
    weightKg: { min: 25, max: 300 },
    activity: { min: 1, max: 5 },
};

/** The fields that targets are computed from. */
export const PROFILE_FIELDS = ['birthYear', 'heightCm', 'weightKg', 'sex', 'activity', 'goal'];

export const isProfileComplete = (user) => PROFILE_FIELDS.every((field) => Boolean(user[field]));

const { passwordLength } = ACCOUNT_LIMITS;
const LONG_PASSWORD_MESSAGE = `Your password can be up to ${passwordLength.max} characters long.`;

/** A new password. The server also refuses common ones, at the same field. */
export const passwordSchema = z
    .string('Choose a password.')
    .min(passwordLength.min, `Your password needs at least ${passwordLength.min} characters.`)
    .max(passwordLength.max, LONG_PASSWORD_MESSAGE)
    .refine(isStorableText, "Your password has a character that we can't save.");

const existingPasswordSchema = z
    .string('Enter your password.')
    .min(1, 'Enter your password.')
    .max(passwordLength.max, LONG_PASSWORD_MESSAGE);

/** Other members see these names in one-line rows, so line breaks become spaces. */
const createNameSchema = (label, lengthRange) =>
    createTextSchema({ label, ...lengthRange }).overwrite((name) => name.replace(/\s+/g, ' '));

// A direction override would let a name reverse the text around it.
const DIRECTION_CONTROL = /[\u202A-\u202E\u2066-\u2069]/;

export const displayNameSchema = createNameSchema('Your name', ACCOUNT_LIMITS.displayNameLength)
    .refine(hasVisibleText, "Your name can't be empty.")
    .refine(
        (name) => !DIRECTION_CONTROL.test(name),
        "Your name has a character that we can't show.",
    )
    .refine(
        (name) => normalizeName(name) !== normalizeName(FORMER_ADMIN_NAME),
        'Use a name that your club knows you by.',
    );

const clubNameSchema = createNameSchema("The club's name", ACCOUNT_LIMITS.clubNameLength);

const removeSeparators = (text) => text.replace(/[\s-]/g, '');

const CODE_MESSAGE = `Enter the ${CODE_LENGTH} digits from the email.`;

/** The six digits from the email, or the 64 hexadecimal characters from its link. */
export const codeSchema = z
    .string(CODE_MESSAGE)
    .overwrite(removeSeparators)
    .regex(/^(\d{6}|[0-9a-f]{64})$/, CODE_MESSAGE);

/** Takes any short text, so that a mistyped code gets "Code not found" from the server. */
export const inviteCodeSchema = createTextSchema({
    label: 'The invite code',
    max: INVITE_CODE_LENGTH * 4,
})
    .overwrite(removeSeparators)
    .toUpperCase();

const createProfileShape = (currentYear) => {
    const yearMessage = `Enter the year you were born, like ${currentYear - 14}.`;
    const activityMessage = 'Choose how active you are.';
    return {
        birthYear: z
            .int(yearMessage)
            .min(currentYear - MAXIMUM_AGE, yearMessage)
            .max(currentYear, yearMessage),
        hadBirthday: booleanSchema,
        heightCm: createNumberSchema({ label: 'Height', unit: 'cm', ...ACCOUNT_LIMITS.heightCm }),
        weightKg: createNumberSchema({ label: 'Weight', unit: 'kg', ...ACCOUNT_LIMITS.weightKg }),
        sex: z.enum(SEXES, 'Choose which formula to use.'),
        activity: z
            .int(activityMessage)
            .min(ACCOUNT_LIMITS.activity.min, activityMessage)
            .max(ACCOUNT_LIMITS.activity.max, activityMessage),
        goal: z.enum(GOALS, 'Choose a goal.'),
    };
};

/** A refinement that applies the two age limits to whichever profile fields are set. */
export const createAgeCheck = (currentYear) => (profile, context) => {
    if (profile.birthYear && getAge(profile, currentYear) < MINIMUM_AGE) {
        const message = `You need to be ${MINIMUM_AGE} or older to use Chalkbell.`;
        context.addIssue({ code: 'custom', path: ['birthYear'], message });
    }
    if (profile.goal === 'lose' && !isAdult(profile, currentYear)) {
        const message = `That goal is for ages ${ADULT_AGE} and over, because you're still growing.`;
        context.addIssue({ code: 'custom', path: ['goal'], message });
    }
};

export const createProfileSchema = (currentYear) =>
    z
        .object({ ...createProfileShape(currentYear), hadBirthday: booleanSchema.default(false) })
        // `when` reports an age limit together with the other fields' errors, not after them.
        .superRefine(createAgeCheck(currentYear), { when: () => true });

/** The body of PATCH /me. The server applies `createAgeCheck` to the merged result. */
export const createUserPatchSchema = (currentYear) =>
    z
        .object({
            ...createProfileShape(currentYear),
            displayName: displayNameSchema,
            showCalories: booleanSchema,
            leaderboardOptOut: booleanSchema,
            disclaimerAccepted: booleanSchema,
        })
        .partial();

export const magicLinkRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
    email: emailSchema,
    code: codeSchema,
    password: passwordSchema.optional(),
    displayName: displayNameSchema.optional(),
});

export const passwordSignInSchema = z.object({
    email: emailSchema,
    password: existingPasswordSchema,
});

export const passwordChangeSchema = z.object({
    currentPassword: existingPasswordSchema,
    newPassword: passwordSchema,
});

export const newClubSchema = z.object({ name: clubNameSchema });

export const joinClubSchema = z.object({ inviteCode: inviteCodeSchema });

export const DELETION_WORD = 'DELETE';

export const deletionFormSchema = z.object({
    confirmation: z
        .string()
        .trim()
        .toUpperCase()
        .pipe(z.literal(DELETION_WORD, `Type the word ${DELETION_WORD} if you're sure.`)),
});
