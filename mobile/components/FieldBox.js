import { CONTROL_HEIGHT, createThemedStyles } from '../src/theme/index.js';
import Icon from './Icon.js';
import Row from './Row.js';

/** The outlined box of a field, with its leading icon. */
const FieldBox = ({ icon, isFocused, hasError, children }) => {
    const styles = useStyles();
    return (
        <Row gap={10} style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
            {icon && <Icon name={icon} tone="faint" />}
            {children}
        </Row>
    );
};

const useStyles = createThemedStyles((palette) => ({
    box: {
        minHeight: CONTROL_HEIGHT,
        paddingHorizontal: 14,
        borderRadius: 14,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
    focused: { borderColor: palette.accent },
    invalid: { borderColor: palette.danger },
}));

export default FieldBox;
