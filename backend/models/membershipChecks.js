// Checks on a club's `{ id, role }` members, longest-standing first, read under the club's lock.
import { isOnlyAdmin, needsSuccessor } from '../../common/rules/membership.js';
import {
    HttpError,
    createFieldError,
    createForbiddenError,
    createNotFoundError,
} from '../errors.js';

/** Returns the id of the member to promote when `userId` departs, or null if none is needed. */
export const chooseSuccessorId = (members, { userId, successorId, isSuccessorRequired }) => {
    if (!needsSuccessor(members, userId)) {
        return null;
    }
    const candidateIds = members.map(({ id }) => id).filter((id) => id !== userId);
    if (candidateIds.includes(successorId)) {
        return successorId;
    }
    if (isSuccessorRequired) {
        const message = "You're the only admin. Choose a member to take over before you leave.";
        throw createFieldError('successorId', message, 409);
    }
    return candidateIds[0];
};

/** Whether giving `role` to `memberId` or, without a role, removing them ends another's admin role. */
export const revokesOtherAdmin = (members, { adminId, memberId, role }) =>
    role !== 'admin' &&
    memberId !== adminId &&
    members.find(({ id }) => id === memberId).role === 'admin';

/** Throws unless `adminId` may give `role` to `memberId` or, without a role, remove them. */
export const assertCanChangeMember = (members, { adminId, memberId, role }) => {
    // A concurrent request may have demoted the caller since the route's guard ran.
    if (members.find(({ id }) => id === adminId)?.role !== 'admin') {
        throw createForbiddenError();
    }
    if (!members.some(({ id }) => id === memberId)) {
        throw createNotFoundError("That person isn't in the club any more.");
    }
    if (role !== 'admin' && isOnlyAdmin(members, memberId)) {
        throw new HttpError(409, "You're the only admin. Make someone else an admin first.");
    }
};
