import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button.js';
import EmptyState from '../../../components/EmptyState.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useDropOlderPages, useFeedQuery } from '../../../src/hooks/posts.js';
import { selectIsAdmin } from '../../../src/store/account.js';
import { selectIsOffline } from '../../../src/store/status.js';
import { ROW_GAP } from '../../../src/theme/index.js';
import NextEventCard from '../calendar/NextEventCard.js';
import PagedList from './PagedList.js';
import PostCard from './PostCard.js';

const FeedPane = () => {
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const isAdmin = useSelector(selectIsAdmin);
    const isOffline = useSelector(selectIsOffline);
    const feedQuery = useFeedQuery();
    const dropOlderPages = useDropOlderPages();
    // Also the next event and the account, whose role may have changed.
    const refetchAllQueries = () => queryClient.invalidateQueries();

    const composeAction = isAdmin && {
        label: 'Write an announcement',
        icon: 'create-outline',
        disabled: isOffline,
        onPress: () => navigation.navigate(ROUTES.announcementEditor),
    };

    return (
        <PagedList
            query={feedQuery}
            onRefresh={refetchAllQueries}
            onStartReached={
                feedQuery.isFetchedAfterMount && !isOffline ? dropOlderPages : undefined
            }
            ListHeaderComponent={
                <>
                    <NextEventCard />
                    {composeAction && feedQuery.data?.length > 0 && (
                        <Button variant="tinted" style={styles.composeButton} {...composeAction} />
                    )}
                </>
            }
            renderItem={({ item }) => (
                <PostCard
                    post={item}
                    onOpenComments={() => navigation.navigate(ROUTES.post, { postId: item.id })}
                />
            )}
            emptyState={
                <EmptyState
                    icon="megaphone-outline"
                    title="No announcements yet"
                    message={
                        isAdmin
                            ? 'Say hello, or tell the club when you next meet.'
                            : "News from your club's admins will show up here."
                    }
                    action={composeAction}
                />
            }
        />
    );
};

const styles = StyleSheet.create({ composeButton: { marginBottom: ROW_GAP } });

export default FeedPane;
