import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Icon from '../../../components/Icon.js';
import Row from '../../../components/Row.js';
import Touchable from '../../../components/Touchable.js';
import { usePostDeletion } from '../../../src/hooks/posts.js';
import { MAX_COMPACT_FONT_SCALE, TOUCH_TARGET } from '../../../src/theme/index.js';
import { formatCount, formatNumber } from '../../../src/utils/numberFormat.js';
import FeedItemCard from './FeedItemCard.js';
import ReactionButtons from './ReactionButtons.js';

/** Without `onOpenComments`, the card has no comments button. */
const PostCard = ({ post, onOpenComments }) => {
    const deletion = usePostDeletion();
    return (
        <FeedItemCard
            item={post}
            targetType="post"
            onOpen={onOpenComments}
            onDelete={() => deletion.mutate(post.id)}
        >
            <Row isWrapping gap={4} style={styles.actions}>
                <ReactionButtons post={post} />
                {onOpenComments && (
                    <Touchable
                        aria-label={formatCount(post.commentCount, 'comment')}
                        onPress={onOpenComments}
                        style={styles.commentsButton}
                    >
                        <Icon name="chatbubble-outline" tone="soft" />
                        <AppText
                            variant="metaStrong"
                            tone="soft"
                            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                        >
                            {formatNumber(post.commentCount)}
                        </AppText>
                    </Touchable>
                )}
            </Row>
        </FeedItemCard>
    );
};

const styles = StyleSheet.create({
    actions: { rowGap: 0, marginVertical: -4 },
    commentsButton: {
        flexGrow: 1,
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 6,
    },
});

export default PostCard;
