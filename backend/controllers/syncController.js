import { differenceBy } from 'es-toolkit';
import { syncRequestSchema, validateChange } from '../../common/rules/syncSchemas.js';
import { createSignedOutError, parseInput } from '../errors.js';

// A page must arrive within the app's 15 s timeout on a weak signal.
export const PULL_LIMITS = { maxCount: 2000, maxBytes: 1024 * 1024 };

/** Returns `{ id, change }` or `{ id, fields }`. `id` is as sent, for the phone to match on. */
const checkChange = (input, userId) => {
    const id = typeof input?.id === 'string' ? input.id : null;
    const { change, fields } = validateChange(input);
    if (!change) {
        return { id, fields };
    }
    if ((change.type === 'preferences') !== (change.id === userId)) {
        return { id, fields: { id: "Preferences, and no other record, take the member's id." } };
    }
    // Stamps are compared as they are returned: in UTC, to the millisecond.
    return { id, change: { ...change, updatedAt: new Date(change.updatedAt).toISOString() } };
};

const toResult = ({ id, fields = { id: 'Another kind of record has this id.' } }, status) =>
    status === 'rejected'
        ? { id, status, error: Object.values(fields)[0], fields }
        : { id, status };

export const createSyncController = ({ models }) => {
    const pushChanges = async ({ user, epoch }, inputs) => {
        const entries = inputs.map((input) => checkChange(input, user.id));
        const changes = entries.flatMap((entry) => entry.change ?? []);
        const statuses =
            changes.length > 0 ? await models.records.applyChanges(user.id, changes) : [];
        if (!statuses) {
            throw createSignedOutError(epoch);
        }
        const statusByChange = new Map(changes.map((change, index) => [change, statuses[index]]));
        return entries.map((entry) =>
            toResult(entry, statusByChange.get(entry.change) ?? 'rejected'),
        );
    };

    /** The page after `cursor`, with the stored versions of `staleIds` even if they are outside it. */
    const pullChanges = async (userId, cursor, staleIds) => {
        const storedVersions =
            staleIds.length > 0 ? await models.records.findChanges(userId, staleIds) : [];
        const page = await models.records.listChanges(userId, { cursor, ...PULL_LIMITS });
        const versionsOutsidePage = differenceBy(storedVersions, page.changes, ({ id }) => id);
        return { ...page, changes: [...versionsOutsidePage, ...page.changes] };
    };

    return {
        syncRecords: async (request, response) => {
            const { cursor, changes } = parseInput(syncRequestSchema, request.body);
            const results = await pushChanges(request, changes);
            const staleIds = results.filter(({ status }) => status === 'stale').map(({ id }) => id);
            const page = await pullChanges(request.user.id, cursor, staleIds);
            response.json({ results, ...page, epoch: request.epoch });
        },
    };
};
