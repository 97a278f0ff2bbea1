import { TOUCH_TARGET, createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Touchable from './Touchable.js';

const Chip = ({ label, trailingIcon, isSelected = false, ...touchableProps }) => {
    const styles = useStyles();
    const tone = isSelected ? 'onFill' : 'soft';
    return (
        <Touchable style={styles.target} {...touchableProps}>
            <Row gap={4} style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText variant="metaStrong" tone={tone} style={styles.label}>
                    {label}
                </AppText>
                {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
            </Row>
        </Touchable>
    );
};

const useStyles = createThemedStyles((palette) => ({
    target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
    chip: {
        minHeight: 36,
        minWidth: TOUCH_TARGET,
        justifyContent: 'center',
        paddingHorizontal: 14,
        borderRadius: 20,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.inset,
    },
    selectedChip: { backgroundColor: palette.accent, borderColor: palette.accent },
    label: { flexShrink: 1 },
}));

export default Chip;
