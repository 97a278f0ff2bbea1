import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Button from './Button.js';
import Column from './Column.js';
import IconTile from './IconTile.js';

/** `action` holds the props of the one Button. */
const EmptyState = ({ icon, tone = 'brand', title, message, action }) => (
    <Column gap={6} style={styles.container}>
        <IconTile icon={icon} tone={tone} size={72} isRound />
        <AppText variant="section" isCentered style={styles.spaced}>
            {title}
        </AppText>
        <AppText tone="soft" isCentered>
            {message}
        </AppText>
        {action && <Button variant="tinted" isCompact style={styles.spaced} {...action} />}
    </Column>
);

const styles = StyleSheet.create({
    container: { alignItems: 'center', paddingVertical: 24, paddingHorizontal: 16 },
    spaced: { marginTop: 8 },
});

export default EmptyState;
