import { StyleSheet } from 'react-native';
import AppText from './AppText.js';
import Button from './Button.js';
import Row from './Row.js';

/** `action` holds the props of a plain Button at the trailing edge. */
const SectionHeader = ({ title, action }) => (
    <Row style={action && styles.rowWithAction}>
        <AppText variant="section" role="heading" style={styles.title}>
            {title}
        </AppText>
        {action && <Button variant="plain" style={styles.action} {...action} />}
    </Row>
);

const styles = StyleSheet.create({
    // The button keeps its 44 pt target without making this header taller than the others.
    rowWithAction: { marginVertical: -10 },
    title: { flex: 1 },
    action: { paddingHorizontal: 0, justifyContent: 'flex-end' },
});

export default SectionHeader;
