import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { isBetterResult } from '../../../common/rules/lessons.js';
import { createContent, deleteContent, fetchContent, replaceContent } from '../api/learning.js';
import { useApiClient } from '../context/RuntimeContext.js';
import { selectClub } from '../store/account.js';
import { selectPendingAttempts } from '../store/quizAttempts.js';
import { useClubMutation } from './useClubMutation.js';
import { useClubQueryKey } from './useClubQueryKey.js';

const STALE_TIME_MS = 10 * 60_000;
const NO_CLUB_OPTIONS = { enabled: false, initialData: [] };

/** All of the club's 'lessons' or 'picks', in full. Only an admin's list includes drafts. */
export const useContentQuery = (collection, queryOptions) => {
    const apiClient = useApiClient();
    const club = useSelector(selectClub);
    return useQuery({
        queryKey: useClubQueryKey(collection),
        queryFn: async ({ signal }) => (await fetchContent(apiClient, collection, signal)).items,
        staleTime: STALE_TIME_MS,
        ...queryOptions,
        ...(!club && NO_CLUB_OPTIONS),
    });
};

/** Query options that refetch each time the screen comes into view. */
export const useFocusRefetchOptions = () => ({ enabled: useIsFocused(), staleTime: 0 });

/** Caches lessons and picks for offline reading, whether or not the Learn tab is ever opened. */
export const useContentPrefetch = () => {
    useContentQuery('lessons', { notifyOnChangeProps: [] });
    useContentQuery('picks', { notifyOnChangeProps: [] });
};

const filterPublished = (items) => items.filter(({ published }) => published);

export const usePublishedPicks = (queryOptions) =>
    useContentQuery('picks', { ...queryOptions, select: filterPublished });

const applyPendingAttempt = (lesson, attempt) => {
    if (!attempt) {
        return lesson;
    }
    const isBest = !lesson.progress || isBetterResult(attempt, lesson.progress);
    return { ...lesson, progress: isBest ? attempt : lesson.progress, hasPendingAttempt: true };
};

/** Each lesson's `progress` includes an attempt that is waiting on this phone. */
export const usePublishedLessons = (queryOptions) => {
    const attempts = useSelector(selectPendingAttempts);
    const select = useCallback(
        (lessons) =>
            filterPublished(lessons).map((lesson) =>
                applyPendingAttempt(lesson, attempts[lesson.id]),
            ),
        [attempts],
    );
    return useContentQuery('lessons', { ...queryOptions, select });
};

/**
 * Saves an item under the id that the phone gave it, so a retry creates nothing twice. With a
 * `revision` it fails if the item has since changed (409) or been deleted (404).
 */
export const useContentSave = (collection) =>
    useClubMutation(collection, (apiClient, item) =>
        item.revision
            ? replaceContent(apiClient, collection, item)
            : createContent(apiClient, collection, item),
    );

export const useContentDeletion = (collection, id) =>
    useClubMutation(collection, (apiClient) => deleteContent(apiClient, collection, id));
