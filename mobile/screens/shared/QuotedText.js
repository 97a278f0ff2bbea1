import AppText from '../../components/AppText.js';
import Column from '../../components/Column.js';
import { createThemedStyles } from '../../src/theme/index.js';

/** A member's words under a `label`. */
const QuotedText = ({ label, text, ...textProps }) => {
    const styles = useStyles();
    return (
        <Column gap={2} style={styles.quote}>
            <AppText variant="metaStrong" tone="soft">
                {label}
            </AppText>
            <AppText {...textProps}>{text}</AppText>
        </Column>
    );
};

const useStyles = createThemedStyles((palette) => ({
    quote: { padding: 12, borderRadius: 12, overflow: 'hidden', backgroundColor: palette.inset },
}));

export default QuotedText;
