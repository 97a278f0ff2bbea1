import { useNavigation } from '@react-navigation/native';
import { capitalize, compact, uniq } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import IconButton from '../../../components/IconButton.js';
import Notice from '../../../components/Notice.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import Touchable from '../../../components/Touchable.js';
import { ROUTES } from '../../../navigation/routes.js';
import { selectUser } from '../../../src/store/account.js';
import { TOUCH_TARGET } from '../../../src/theme/index.js';
import { formatCount } from '../../../src/utils/numberFormat.js';
import { TARGET_NOUNS } from '../../club/feed/targetNouns.js';
import AuthorRow from '../../shared/AuthorRow.js';
import QuotedText from '../../shared/QuotedText.js';
import { useMemberRemovalPrompt } from '../../shared/useMemberRemovalPrompt.js';
import ResolutionButtons from './ResolutionButtons.js';

const describeVisibility = ({ isDeleted, hidden }) => {
    if (isDeleted) {
        return 'Already deleted';
    }
    return hidden ? 'Hidden for now' : 'Still showing';
};

const describeAuthorWarnings = ({ authorId, authorRole, earlierAuthorNames, isAuthorNameShared }) =>
    compact([
        ...earlierAuthorNames.map((name) => `They were called “${name}” when this was reported.`),
        isAuthorNameShared && 'Another member has the same name, so this may not be who you think.',
        authorId && !authorRole && "They aren't in the club any more.",
    ]).join(' ');

const describeReasons = (reasons) =>
    uniq(reasons).map((reason) => {
        const count = reasons.filter((otherReason) => otherReason === reason).length;
        return count > 1 ? `${reason} × ${count}` : reason;
    });

const QueueItemCard = ({ item }) => {
    const navigation = useNavigation();
    const userId = useSelector(selectUser).id;
    const confirmRemoval = useMemberRemovalPrompt();
    const authorWarnings = describeAuthorWarnings(item);
    const isRemovableAuthor = item.authorRole !== null && item.authorId !== userId;

    return (
        <Card>
            <AuthorRow
                item={item}
                subtitle={`${formatCount(item.reportCount, 'report')} · ${describeVisibility(item)}`}
            >
                {isRemovableAuthor && (
                    <IconButton
                        icon="person-remove-outline"
                        label={`Remove ${item.authorName} from the club`}
                        tone="soft"
                        size={20}
                        onPress={() =>
                            confirmRemoval({ id: item.authorId, displayName: item.authorName })
                        }
                        style={styles.removalButton}
                    />
                )}
            </AuthorRow>
            {authorWarnings !== '' && <Notice tone="warning" message={authorWarnings} />}
            <QuotedText label={capitalize(TARGET_NOUNS[item.targetType])} text={item.body} />
            {item.laterBodies.map((body) => (
                <QuotedText key={body} label="Then edited to" text={body} />
            ))}
            <Row isWrapping gap={6}>
                {describeReasons(item.reasons).map((label) => (
                    <Pill key={label} icon="flag" tone="warning" label={label} />
                ))}
            </Row>
            {item.notes.map((note) => (
                <AppText key={note} variant="meta" tone="soft">
                    A reporter added: “{note}”
                </AppText>
            ))}
            {item.post && (
                <Touchable
                    onPress={() => navigation.navigate(ROUTES.post, { postId: item.post.id })}
                    style={styles.contextLink}
                >
                    <AppText
                        variant="metaStrong"
                        tone="accent"
                        numberOfLines={2}
                        style={styles.fill}
                    >
                        {item.targetType === 'post'
                            ? 'See its comments'
                            : `Replying to: ${item.post.body}`}
                    </AppText>
                    <Icon name="chevron-forward" size={18} tone="accent" />
                </Touchable>
            )}
            {item.canResolve ? (
                <ResolutionButtons key={item.targetId} item={item} />
            ) : (
                <Notice message="You wrote this, so another admin has to decide." />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    removalButton: { marginRight: -12 },
    contextLink: {
        minHeight: TOUCH_TARGET,
        marginVertical: -6,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
    },
    fill: { flex: 1 },
});

export default QueueItemCard;
