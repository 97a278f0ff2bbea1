import { compact } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import Card from '../../../components/Card.js';
import ListRow from '../../../components/ListRow.js';
import Touchable from '../../../components/Touchable.js';
import { useNow } from '../../../src/hooks/useNow.js';
import { formatRelativeTime } from '../../../src/utils/dateFormat.js';
import AuthorRow from '../../shared/AuthorRow.js';
import ItemMenuButton from './ItemMenuButton.js';
import { TARGET_NOUNS } from './targetNouns.js';

const CLOCK_INTERVAL_MS = 60_000;

/** A post or comment. While the member's own report on it is open, it is collapsed for them. */
const FeedItemCard = ({ item, targetType, onOpen, onDelete, avatarSize, style, children }) => {
    const now = useNow(CLOCK_INTERVAL_MS);
    // An id rather than a flag, because the list recycles this component for other items.
    const [revealedId, setRevealedId] = useState(null);

    if (item.myReportState === 'open' && revealedId !== item.id) {
        return (
            <ListRow
                title={`You reported this ${TARGET_NOUNS[targetType]}`}
                subtitle="It's waiting for an admin."
                action={
                    <Button label="Show" variant="plain" onPress={() => setRevealedId(item.id)} />
                }
            />
        );
    }

    const details = [formatRelativeTime(item.createdAt, now), item.editedAt && 'Edited'];
    const body = <AppText style={styles.body}>{item.body}</AppText>;
    return (
        <Card style={style}>
            <AuthorRow item={item} subtitle={compact(details).join(' · ')} avatarSize={avatarSize}>
                <ItemMenuButton item={item} targetType={targetType} onDelete={onDelete} />
            </AuthorRow>
            {onOpen ? (
                // A touch shortcut only: screen readers get plain text and the comments button.
                <Touchable role="none" accessible={false} tabIndex={-1} onPress={onOpen}>
                    {body}
                </Touchable>
            ) : (
                body
            )}
            {item.myReportState === 'kept' && (
                <AppText variant="meta" tone="soft">
                    An admin read your report and kept this. Only you see this note.
                </AppText>
            )}
            {children}
        </Card>
    );
};

const styles = StyleSheet.create({ body: { overflow: 'hidden' } });

export default FeedItemCard;
