import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Avatar from '../../components/Avatar.js';
import Column from '../../components/Column.js';
import Pill from '../../components/Pill.js';
import Row from '../../components/Row.js';

/** Who wrote `item`. The Admin pill comes from the role, so a display name can't imitate it. */
const AuthorRow = ({ item, subtitle, avatarSize, children }) => (
    <Row gap={10}>
        <Avatar name={item.authorName} size={avatarSize} />
        <Column isFlexible>
            <Row isWrapping gap={6} style={styles.nameRow}>
                <AppText variant="rowTitle" style={styles.name}>
                    {item.authorName}
                </AppText>
                {item.authorRole === 'admin' && <Pill label="Admin" style={styles.pill} />}
            </Row>
            <AppText variant="meta" tone="soft">
                {subtitle}
            </AppText>
        </Column>
        {children}
    </Row>
);

const styles = StyleSheet.create({
    // Clipping stops stacked combining marks from drawing over other text.
    nameRow: { rowGap: 0, overflow: 'hidden' },
    name: { flexShrink: 1 },
    pill: { paddingVertical: 2 },
});

export default AuthorRow;
