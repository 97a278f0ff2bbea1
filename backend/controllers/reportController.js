import { reportSchema, resolutionSchema } from '../../common/rules/feedSchemas.js';
import { HttpError, createForbiddenError, createNotFoundError, parseInput } from '../errors.js';
import { toQueueView } from '../views/reportViews.js';

const createRefusalError = (refusal) =>
    refusal === 'duplicate'
        ? new HttpError(409, "You've already reported this.")
        : createNotFoundError('This has already been taken down, so nobody can see it now.');

const createNotQueuedError = () => createNotFoundError("That isn't in the queue any more.");

export const createReportController = ({ models, clock, rateLimits }) => {
    const loadQueue = async (admin) => {
        const rows = await models.reports.listQueueRows(admin.clubId);
        const members = rows.length > 0 ? await models.members.listMembers(admin.clubId) : [];
        return toQueueView(rows, { adminId: admin.id, members });
    };

    return {
        createReport: async ({ user, body }, response) => {
            const fields = parseInput(reportSchema, body);
            await rateLimits.reports.countAttempt(user.id);
            const { report, refusal } = await models.reports.insertReport({
                ...fields,
                clubId: user.clubId,
                reporterId: user.id,
                now: clock.now(),
            });
            if (refusal) {
                throw createRefusalError(refusal);
            }
            response.status(201).json(report);
        },

        listQueue: async ({ user }, response) => {
            response.json(await loadQueue(user));
        },

        resolveReports: async ({ user, body }, response) => {
            const resolution = parseInput(resolutionSchema, body);
            const item = (await loadQueue(user)).items.find(
                ({ targetType, targetId }) =>
                    targetType === resolution.targetType && targetId === resolution.targetId,
            );
            if (!item) {
                throw createNotQueuedError();
            }
            if (!item.canResolve) {
                throw createForbiddenError();
            }
            const isResolved = await models.reports.resolveReports({
                ...resolution,
                clubId: user.clubId,
                adminId: user.id,
            });
            if (!isResolved) {
                throw createNotQueuedError();
            }
            response.json(resolution);
        },
    };
};
