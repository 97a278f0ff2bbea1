import { randomUUID } from 'node:crypto';
import { omit, pick, uniq } from 'es-toolkit';
import {
    eventDeletionSchema,
    eventEditSchema,
    eventRangeSchema,
    newEventSchema,
} from '../../common/rules/eventSchemas.js';
import { createNotFoundError, parseInput } from '../errors.js';
import { toPageView } from '../views/feedViews.js';

const EVENTS_PER_PAGE = 60;
const MISSING_MESSAGE = "We couldn't find that event. An admin may have cancelled it.";

const addPosition = (event) => ({
    ...event,
    position: `${event.startsAt.toISOString()}_${event.id}`,
});

const omitPosition = (event) => omit(event, ['position']);

export const createEventController = ({ models }) => {
    const loadSeriesFrom = async ({ user, params }) => {
        const events = await models.events.listSeriesFrom(user.clubId, params.id);
        if (events.length === 0) {
            throw createNotFoundError(MISSING_MESSAGE);
        }
        return events;
    };

    return {
        listEvents: async ({ user, query }, response) => {
            const events = await models.events.listEvents(user.clubId, {
                ...parseInput(eventRangeSchema, query),
                limit: EVENTS_PER_PAGE + 1,
            });
            response.json(toPageView(events.map(addPosition), EVENTS_PER_PAGE, omitPosition));
        },

        getEvent: async (request, response) => {
            const [event, ...laterEvents] = await loadSeriesFrom(request);
            response.json({
                ...event,
                laterEvents: laterEvents.map((laterEvent) => pick(laterEvent, ['id', 'startsAt'])),
            });
        },

        createEvent: async ({ user, body }, response) => {
            const { startsAt, repeatsAt, requestId, ...textFields } = parseInput(
                newEventSchema,
                body,
            );
            const event = await models.events.saveSeries(user.clubId, {
                ...textFields,
                seriesId: requestId ?? randomUUID(),
                startTimes: uniq([startsAt, ...repeatsAt]),
            });
            response.status(201).json(event);
        },

        editEvent: async ({ user, params, body }, response) => {
            const fields = parseInput(eventEditSchema, body);
            const event = await models.events.updateEvent(user.clubId, params.id, fields);
            if (!event) {
                throw createNotFoundError(MISSING_MESSAGE);
            }
            response.json(event);
        },

        deleteEvent: async (request, response) => {
            const { scope } = parseInput(eventDeletionSchema, request.query);
            const seriesIds = (await loadSeriesFrom(request)).map(({ id }) => id);
            const eventIds = scope === 'following' ? seriesIds : [request.params.id];
            await models.events.deleteEvents(request.user.clubId, eventIds);
            response.status(204).end();
        },
    };
};
