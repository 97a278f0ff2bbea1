import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Column from '../../../components/Column.js';
import EmptyState from '../../../components/EmptyState.js';
import Screen from '../../../components/Screen.js';
import SectionHeader from '../../../components/SectionHeader.js';
import { useCommentsQuery } from '../../../src/hooks/comments.js';
import { useFeedCache } from '../../../src/hooks/feedCache.js';
import { usePost } from '../../../src/hooks/posts.js';
import { ROW_GAP, SECTION_GAP } from '../../../src/theme/index.js';
import { formatCount } from '../../../src/utils/numberFormat.js';
import OfflineBanner from '../../shared/OfflineBanner.js';
import QueryBoundary from '../../shared/QueryBoundary.js';
import CommentCard from './CommentCard.js';
import CommentComposer from './CommentComposer.js';
import PagedList from './PagedList.js';
import PostCard from './PostCard.js';

const renderComment = ({ item }) => <CommentCard comment={item} />;

const PostScreen = ({ navigation, route }) => {
    const { postId } = route.params;
    const { post, postQuery } = usePost(postId);
    const commentsQuery = useCommentsQuery(postId, post?.commentCount);
    const { refreshFeed } = useFeedCache();
    const listRef = useRef(null);

    const showNewestComment = async () => {
        postQuery.refetch();
        let result = await commentsQuery.refetch();
        while (result.hasNextPage && !result.isError) {
            result = await result.fetchNextPage();
        }
        requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
    };

    if (postQuery.error?.status === 404) {
        return (
            <Screen title="Announcement">
                <EmptyState
                    icon="eye-off-outline"
                    title="This announcement has gone"
                    message="It was deleted, or it's hidden while an admin looks at it."
                    action={{ label: 'Go back', onPress: () => navigation.goBack() }}
                />
            </Screen>
        );
    }

    return (
        <Screen
            title="Announcement"
            isScrollable={false}
            banner={<OfflineBanner message="You can comment when you're back online." />}
            footer={post && <CommentComposer postId={postId} onSent={showNewestComment} />}
        >
            <QueryBoundary query={{ ...postQuery, data: post }}>
                {({ commentCount }) => (
                    <PagedList
                        ref={listRef}
                        query={commentsQuery}
                        onRefresh={refreshFeed}
                        keyboardDismissMode="on-drag"
                        ListHeaderComponent={
                            <Column gap={SECTION_GAP} style={styles.header}>
                                <PostCard post={post} />
                                {commentCount > 0 && (
                                    <SectionHeader title={formatCount(commentCount, 'comment')} />
                                )}
                            </Column>
                        }
                        renderItem={renderComment}
                        emptyState={
                            <EmptyState
                                icon="chatbubbles-outline"
                                tone="accent"
                                title="No comments yet"
                                message="Ask a question or cheer someone on. The whole club can read it."
                            />
                        }
                    />
                )}
            </QueryBoundary>
        </Screen>
    );
};

const styles = StyleSheet.create({ header: { marginBottom: ROW_GAP } });

export default PostScreen;
