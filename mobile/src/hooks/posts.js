import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { createPost, deletePost, fetchFeedPage, fetchPost, patchPost } from '../api/feed.js';
import { useApiClient } from '../context/RuntimeContext.js';
import {
    PAGED_QUERY_OPTIONS,
    useFeedCache,
    useFeedMutation,
    useFeedQueryKey,
} from './feedCache.js';
import { usePollingOptions } from './usePollingOptions.js';

const useFeedQueryOptions = () => {
    const apiClient = useApiClient();
    return {
        ...PAGED_QUERY_OPTIONS,
        queryKey: useFeedQueryKey('posts'),
        queryFn: ({ pageParam, signal }) => fetchFeedPage(apiClient, pageParam, signal),
    };
};

export const useFeedQuery = () =>
    useInfiniteQuery({ ...useFeedQueryOptions(), ...usePollingOptions() });

/** Returns `dropOlderPages()`. Every loaded page is stored, and refetched by each poll. */
export const useDropOlderPages = () => {
    const queryClient = useQueryClient();
    const { queryKey } = useFeedQueryOptions();
    return () =>
        queryClient.setQueryData(queryKey, (data) =>
            data?.pages.length > 1
                ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
                : undefined,
        );
};

/** `post` is the newer of the feed's copy and the post's own, so it opens at once and offline. */
export const usePost = (postId) => {
    const apiClient = useApiClient();
    const feedQuery = useInfiniteQuery({ ...useFeedQueryOptions(), enabled: false });
    const postQuery = useQuery({
        queryKey: useFeedQueryKey('post', postId),
        queryFn: ({ signal }) => fetchPost(apiClient, postId, signal),
        // The feed's copy is the stored one.
        persister: undefined,
        ...usePollingOptions(),
    });
    const feedPost = feedQuery.data?.find(({ id }) => id === postId);
    const isFeedNewer = feedPost && feedQuery.dataUpdatedAt > postQuery.dataUpdatedAt;
    return { post: isFeedNewer ? feedPost : postQuery.data, postQuery };
};

/** Returns `savePost(body)`. Without `postId` it creates one post, however often it is retried. */
export const useSavePost = (postId) => {
    const apiClient = useApiClient();
    const { storeItem } = useFeedCache();
    const [requestId] = useState(() => createUuid());
    return async (body) => {
        const post = postId ? { id: postId } : await createPost(apiClient, { body, requestId });
        // An attempt whose response was lost may have stored an earlier text.
        storeItem(post.body === body ? post : await patchPost(apiClient, post.id, body));
    };
};

export const usePostDeletion = () => useFeedMutation(deletePost, 'Announcement deleted');
