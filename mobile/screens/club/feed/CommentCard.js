import { StyleSheet } from 'react-native';
import { useCommentRemoval } from '../../../src/hooks/comments.js';
import FeedItemCard from './FeedItemCard.js';

const CommentCard = ({ comment }) => {
    const removal = useCommentRemoval();
    return (
        <FeedItemCard
            item={comment}
            targetType="comment"
            avatarSize={32}
            onDelete={() => removal.mutate(comment.id)}
            style={styles.card}
        />
    );
};

const styles = StyleSheet.create({ card: { borderRadius: 14, paddingVertical: 12, gap: 6 } });

export default CommentCard;
