import { useInfiniteQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import { createComment, fetchCommentPage, removeComment } from '../api/feed.js';
import { useApiClient } from '../context/RuntimeContext.js';
import { PAGED_QUERY_OPTIONS, useFeedMutation, useFeedQueryKey } from './feedCache.js';
import { usePollingOptions } from './usePollingOptions.js';

export const useCommentsQuery = (postId, commentCount) => {
    const apiClient = useApiClient();
    const query = useInfiniteQuery({
        ...PAGED_QUERY_OPTIONS,
        queryKey: useFeedQueryKey('comments', postId),
        queryFn: ({ pageParam, signal }) => fetchCommentPage(apiClient, postId, pageParam, signal),
        ...usePollingOptions(),
    });
    // The post's count already tells that the list is empty, also offline.
    return query.data === undefined && commentCount === 0 ? { ...query, data: [] } : query;
};

/** Returns `sendComment(body)`. Retrying a failed `body` reuses its request id, so it posts once. */
export const useSendComment = (postId) => {
    const apiClient = useApiClient();
    const unconfirmedRequestRef = useRef(null);
    return async (body) => {
        if (unconfirmedRequestRef.current?.body !== body) {
            unconfirmedRequestRef.current = { body, requestId: createUuid() };
        }
        await createComment(apiClient, postId, unconfirmedRequestRef.current);
        unconfirmedRequestRef.current = null;
    };
};

export const useCommentRemoval = () => useFeedMutation(removeComment, 'Comment deleted');
