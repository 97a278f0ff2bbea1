import { useQueryClient } from '@tanstack/react-query';
import { useClubQueryKey } from './useClubQueryKey.js';
import { useToastingMutation } from './useToastingMutation.js';

const listPageItems = ({ pages }) => pages.flatMap((page) => page.items);

/** Infinite query options for `{ items, next }` pages. `data` is the items of every loaded page. */
export const PAGED_QUERY_OPTIONS = {
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: listPageItems,
};

/** Posts, comments and the report queue share a prefix, because a change to one affects the rest. */
export const useFeedQueryKey = (...keyParts) => useClubQueryKey('feed', ...keyParts);

// Returns undefined, which leaves the query untouched, when `data` doesn't hold the item.
const mergeIntoData = (data, changedItem) => {
    const items = data?.pages ? listPageItems(data) : [data];
    if (!items.some((item) => item?.id === changedItem.id)) {
        return undefined;
    }
    const mergeItem = (item) => (item.id === changedItem.id ? { ...item, ...changedItem } : item);
    const mergePage = (page) => ({ ...page, items: page.items.map(mergeItem) });
    return data.pages ? { ...data, pages: data.pages.map(mergePage) } : mergeItem(data);
};

export const useFeedCache = () => {
    const queryClient = useQueryClient();
    const queryKey = useFeedQueryKey();
    // This also cancels refetches in flight, which would put older values back.
    const refreshFeed = () => queryClient.invalidateQueries({ queryKey });
    return {
        refreshFeed,
        /** Merges `changedItem` into every cached copy of the post or comment with its `id`. */
        storeItem: (changedItem) => {
            queryClient.setQueriesData({ queryKey }, (data) => mergeIntoData(data, changedItem));
            refreshFeed();
        },
    };
};

export const useFeedMutation = (sendRequest, successMessage) =>
    useToastingMutation(sendRequest, { successMessage, onSettled: useFeedCache().refreshFeed });
