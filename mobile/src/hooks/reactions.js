import { useMutation, useMutationState } from '@tanstack/react-query';
import { applyReaction } from '../../../common/rules/feed.js';
import { deleteReaction, putReaction } from '../api/feed.js';
import { useApiClient } from '../context/RuntimeContext.js';
import { useToaster } from '../context/ToastHost.js';
import { useFeedCache } from './feedCache.js';

const MUTATION_KEY = ['reaction'];

/**
 * The `reactions` and `myReaction` of `post`, with the latest pending tap applied. The cache changes
 * only on success, so a failure rolls back by itself and a poll can't undo a tap.
 */
export const useReactions = (post) => {
    const apiClient = useApiClient();
    const toaster = useToaster();
    const { mutate } = useMutation({
        mutationKey: MUTATION_KEY,
        // Mutations in one scope run in turn, so the last tap wins.
        scope: { id: 'reaction' },
        mutationFn: ({ postId, type }) =>
            type ? putReaction(apiClient, postId, type) : deleteReaction(apiClient, postId),
        onSuccess: useFeedCache().storeItem,
        onError: (error) => toaster.showError(error.message),
    });
    const pendingReaction = useMutationState({
        filters: { mutationKey: MUTATION_KEY, status: 'pending' },
        select: (mutation) => mutation.state.variables,
    }).findLast(({ postId }) => postId === post.id);

    const { reactions, myReaction } = pendingReaction
        ? applyReaction(post, pendingReaction.type)
        : post;
    const toggleReaction = (type) =>
        mutate({ postId: post.id, type: type === myReaction ? null : type });
    return { reactions, myReaction, toggleReaction };
};
