import { z } from 'zod';
import {
    PROFILE_FIELDS,
    createAgeCheck,
    createUserPatchSchema,
    isProfileComplete,
} from '../../common/rules/accountSchemas.js';
import { isAdult } from '../../common/rules/age.js';
import { leaveClubSchema } from '../../common/rules/membershipSchemas.js';
import {
    computeKcalFromMacros,
    computeTargets,
    createTargetsSchema,
} from '../../common/rules/targets.js';
import { HttpError, createSignedOutError, parseInput } from '../errors.js';
import { hashText } from '../security/secrets.js';
import { toClubView, toUserView } from '../views/accountViews.js';

/** An answer holds only for the year it was given in, and for the birth year it was given with. */
const getBirthdayConfirmedYear = (
    user,
    { hadBirthday, birthYear = user.birthYear },
    currentYear,
) => {
    if (hadBirthday === undefined && birthYear === user.birthYear) {
        return user.birthdayConfirmedYear;
    }
    return hadBirthday ? currentYear : null;
};

const needsNewTargets = (before, after, currentYear) =>
    PROFILE_FIELDS.some((field) => before[field] !== after[field]) ||
    // Targets edited as an adult can be below the minimum for under-18s.
    (isAdult(before, currentYear) && !isAdult(after, currentYear));

const applyUserPatch = (user, body, currentYear) => {
    const { hadBirthday, ...fields } = parseInput(createUserPatchSchema(currentYear), body);
    const birthdayConfirmedYear = getBirthdayConfirmedYear(
        user,
        { ...fields, hadBirthday },
        currentYear,
    );
    const patchedUser = { ...user, ...fields, birthdayConfirmedYear };
    const profile = toUserView(patchedUser, currentYear);
    parseInput(z.any().superRefine(createAgeCheck(currentYear)), profile);

    if (
        isProfileComplete(profile) &&
        needsNewTargets(toUserView(user, currentYear), profile, currentYear)
    ) {
        return { ...patchedUser, targets: computeTargets(profile, currentYear) };
    }
    return patchedUser;
};

const applyEditedTargets = (user, body, currentYear) => {
    if (!isProfileComplete(user)) {
        throw new HttpError(409, 'Fill in your profile before you change your targets.');
    }
    const targets = parseInput(
        createTargetsSchema(toUserView(user, currentYear), currentYear),
        body,
    );
    return { ...user, targets: { kcal: computeKcalFromMacros(targets), ...targets } };
};

export const createAccountController = ({ models, clock }) => {
    const getCurrentYear = () => clock.now().getFullYear();

    const loadAccountView = async (user) => {
        const club = user.clubId && (await models.clubs.findClub(user.clubId));
        return {
            user: toUserView(user, getCurrentYear()),
            club: club && toClubView(club, user.role),
            targets: user.targets,
        };
    };

    const reviseCaller = async (request, applyBody) => {
        const user = await models.users.reviseUser(request.user.id, (storedUser) =>
            applyBody(storedUser, request.body, getCurrentYear()),
        );
        if (!user) {
            throw createSignedOutError(request.epoch);
        }
        return user;
    };

    return {
        showAccount: async (request, response) => {
            response.json(await loadAccountView(request.user));
        },

        patchAccount: async (request, response) => {
            const user = await reviseCaller(request, applyUserPatch);
            response.json(await loadAccountView(user));
        },

        replaceTargets: async (request, response) => {
            const user = await reviseCaller(request, applyEditedTargets);
            response.json(user.targets);
        },

        deleteAccount: async (request, response) => {
            const { id, email } = request.user;
            await models.memberData.deleteMember({
                userId: id,
                userIdHash: hashText(id),
                emailHash: hashText(email),
                successorId: parseInput(leaveClubSchema, request.query).successorId,
            });
            response.status(204).end();
        },
    };
};
