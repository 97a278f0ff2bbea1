import { StyleSheet } from 'react-native';
import { usePalette } from '../src/theme/index.js';
import AppText from './AppText.js';
import Column from './Column.js';
import Icon from './Icon.js';
import Row from './Row.js';

/** A tinted message. `isBanner` makes it a full-width strip for the top of a screen. */
const Notice = ({ icon = 'information-circle', tone = 'accent', title, message, isBanner }) => {
    const palette = usePalette();
    return (
        <Row
            gap={10}
            aria-live="polite"
            style={[
                styles.notice,
                isBanner && styles.banner,
                { backgroundColor: palette.tints[tone] },
            ]}
        >
            <Icon name={icon} tone={tone} />
            <Column isFlexible>
                {title && (
                    <AppText variant="metaStrong" tone={tone}>
                        {title}
                    </AppText>
                )}
                {message && <AppText variant="meta">{message}</AppText>}
            </Column>
        </Row>
    );
};

const styles = StyleSheet.create({
    notice: { borderRadius: 12, padding: 12 },
    banner: { borderRadius: 0, paddingVertical: 6, paddingHorizontal: 16 },
});

export default Notice;
