import { randomUUID } from 'node:crypto';
import { omit, remove, sortBy } from 'es-toolkit';

const toEvent = (row) => omit(row, ['seriesId']);

const isAfterCursor = ({ startsAt, id }, cursor) => {
    const differenceMs = startsAt - new Date(cursor.timestamp);
    return differenceMs > 0 || (differenceMs === 0 && id > cursor.id);
};

export const createEventModel = (tables) => {
    const listRows = (clubId) =>
        sortBy(
            tables.events.filter((row) => row.clubId === clubId),
            ['startsAt', 'id'],
        );
    const findRow = (clubId, eventId) => listRows(clubId).find(({ id }) => id === eventId);
    const listSeriesRows = ({ clubId, seriesId }) =>
        listRows(clubId).filter((row) => row.seriesId === seriesId);

    return {
        listEvents: async (clubId, { from, to, after, limit }) =>
            listRows(clubId)
                .filter((row) => !from || row.startsAt >= new Date(from))
                .filter((row) => !to || row.startsAt <= new Date(to))
                .filter((row) => !after || isAfterCursor(row, after))
                .slice(0, limit)
                .map(toEvent),

        listSeriesFrom: async (clubId, eventId) => {
            const target = findRow(clubId, eventId);
            return (target ? listSeriesRows(target) : [])
                .filter((row) => row === target || row.startsAt > target.startsAt)
                .map(toEvent);
        },

        saveSeries: async (clubId, { startTimes, ...fields }) => {
            remove(
                tables.events,
                (row) => row.clubId === clubId && row.seriesId === fields.seriesId,
            );
            const rows = startTimes.map((startsAt) => ({
                ...fields,
                id: randomUUID(),
                clubId,
                startsAt: new Date(startsAt),
                isRepeating: startTimes.length > 1,
            }));
            tables.events.push(...rows);
            return toEvent(rows[0]);
        },

        updateEvent: async (clubId, eventId, { startsAt, laterEvents, ...textFields }) => {
            const target = findRow(clubId, eventId);
            if (!target) {
                return null;
            }
            for (const edit of [{ id: eventId, startsAt }, ...laterEvents]) {
                const row = listSeriesRows(target).find(({ id }) => id === edit.id);
                if (row) {
                    Object.assign(row, textFields, { startsAt: new Date(edit.startsAt) });
                }
            }
            return toEvent(target);
        },

        deleteEvents: async (clubId, eventIds) => {
            remove(tables.events, (row) => row.clubId === clubId && eventIds.includes(row.id));
        },
    };
};
