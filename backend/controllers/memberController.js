import {
    leaveClubSchema,
    memberRemovalSchema,
    roleChangeSchema,
} from '../../common/rules/membershipSchemas.js';
import { createNotFoundError, parseInput } from '../errors.js';
import { generateInviteCode } from '../security/secrets.js';
import { toClubView } from '../views/accountViews.js';

export const createMemberController = ({ models }) => ({
    listMembers: async ({ user }, response) => {
        response.json({ items: await models.members.listMembers(user.clubId), next: null });
    },

    changeRole: async ({ user, params, body }, response) => {
        const member = await models.members.changeRole({
            ...parseInput(roleChangeSchema, body),
            clubId: user.clubId,
            adminId: user.id,
            memberId: params.id,
        });
        response.json(member);
    },

    expelMember: async ({ user, params, query }, response) => {
        const { comments } = parseInput(memberRemovalSchema, query);
        await models.members.expelMember({
            clubId: user.clubId,
            adminId: user.id,
            memberId: params.id,
            inviteCode: generateInviteCode(),
            shouldDeleteComments: comments === 'delete',
        });
        response.status(204).end();
    },

    leaveClub: async ({ user, body = {} }, response) => {
        await models.members.leaveClub({ ...parseInput(leaveClubSchema, body), userId: user.id });
        response.status(204).end();
    },

    replaceInviteCode: async ({ user }, response) => {
        await models.members.replaceInviteCode(user.clubId, generateInviteCode());
        const club = await models.clubs.findClub(user.clubId);
        if (!club) {
            throw createNotFoundError();
        }
        response.json(toClubView(club, user.role));
    },
});
