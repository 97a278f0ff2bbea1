import { useQuery } from '@tanstack/react-query';
import moment from 'moment';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { buildEventEdit, buildNewEvent } from '../../../common/rules/events.js';
import { createEvent, deleteEvent, fetchEvent, fetchEvents, putEvent } from '../api/events.js';
import { useApiClient } from '../context/RuntimeContext.js';
import { useClubMutation } from './useClubMutation.js';
import { useClubQueryKey } from './useClubQueryKey.js';
import { usePollingOptions } from './usePollingOptions.js';

const EVENTS_KEY = 'events';
const POLL_INTERVAL_MS = 60_000;

const getTodayStart = () => moment().startOf('day').toISOString();

/**
 * The first page of events from today on. The day is not part of the key, so that the stored copy
 * can still be read offline on a later day.
 */
export const useUpcomingEventsQuery = (queryOptions) => {
    const apiClient = useApiClient();
    return useQuery({
        queryKey: useClubQueryKey(EVENTS_KEY, 'upcoming'),
        queryFn: async ({ signal }) =>
            (await fetchEvents(apiClient, { from: getTodayStart() }, signal)).items,
        ...usePollingOptions(POLL_INTERVAL_MS),
        ...queryOptions,
    });
};

/** Every page of the events in `getRange()`, which returns `{ from, to }`. */
const useEventRangeQuery = (rangeKey, getRange) => {
    const apiClient = useApiClient();
    const fetchPagesAfter = async (after, signal) => {
        const { items, next } = await fetchEvents(apiClient, { ...getRange(), after }, signal);
        return next ? [...items, ...(await fetchPagesAfter(next, signal))] : items;
    };
    return useQuery({
        queryKey: useClubQueryKey(EVENTS_KEY, rangeKey),
        queryFn: ({ signal }) => fetchPagesAfter(undefined, signal),
        ...usePollingOptions(POLL_INTERVAL_MS),
    });
};

export const useMonthEventsQuery = (monthStart) =>
    useEventRangeQuery(monthStart, () => ({
        from: moment(monthStart).toISOString(),
        to: moment(monthStart).endOf('month').toISOString(),
    }));

export const useAllUpcomingEventsQuery = () =>
    useEventRangeQuery('allUpcoming', () => ({ from: getTodayStart() }));

/** An event with its `laterEvents`. Never cached, so that an edit starts from the current values. */
export const useEditableEventQuery = (eventId) => {
    const apiClient = useApiClient();
    return useQuery({
        queryKey: useClubQueryKey('editableEvent', eventId),
        queryFn: ({ signal }) => fetchEvent(apiClient, eventId, signal),
        enabled: Boolean(eventId),
        persister: undefined,
        gcTime: 0,
    });
};

/** Takes the editor's values. Without `event` it creates one series, however often it is retried. */
export const useEventSave = (event) => {
    const [requestId] = useState(() => createUuid());
    return useClubMutation(EVENTS_KEY, (apiClient, values) =>
        event
            ? putEvent(apiClient, event.id, buildEventEdit(event, values))
            : createEvent(apiClient, { ...buildNewEvent(values), requestId }),
    );
};

/** Takes the scope, 'single' (the default) or 'following'. */
export const useEventDeletion = (eventId) =>
    useClubMutation(EVENTS_KEY, (apiClient, scope) => deleteEvent(apiClient, eventId, scope));
