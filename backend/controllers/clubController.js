import { joinClubSchema, newClubSchema } from '../../common/rules/accountSchemas.js';
import { HttpError, createFieldError, parseInput } from '../errors.js';
import { generateInviteCode } from '../security/secrets.js';
import { toClubView } from '../views/accountViews.js';

const createAlreadyInClubError = () =>
    new HttpError(409, "You're already in a club. Leave that one first.");

export const createClubController = ({ models, clock, rateLimits }) => ({
    createClub: async (request, response) => {
        const { name } = parseInput(newClubSchema, request.body);
        const club = await models.clubs.insertClub({
            userId: request.user.id,
            name,
            inviteCode: generateInviteCode(),
            now: clock.now(),
        });
        if (!club) {
            throw createAlreadyInClubError();
        }
        response.status(201).json(toClubView(club, 'admin'));
    },

    joinClub: async (request, response) => {
        const { user } = request;
        const { inviteCode } = parseInput(joinClubSchema, request.body);
        const result = await rateLimits.wrongInviteCodes.limitWrongGuesses(user.id, () =>
            models.clubs.joinClub({ userId: user.id, inviteCode, now: clock.now() }),
        );
        if (!result) {
            throw createFieldError('inviteCode', 'Code not found', 404);
        }
        // Joining one's own club again succeeds, so that a retry after a lost response does.
        if (!result.hasJoined && result.club.id !== user.clubId) {
            throw createAlreadyInClubError();
        }
        response.json(toClubView(result.club, result.hasJoined ? 'member' : user.role));
    },
});
