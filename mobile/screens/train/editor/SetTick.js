import IconButton from '../../../components/IconButton.js';
import { createThemedStyles } from '../../../src/theme/index.js';

/** The done tick. The session's first unticked one is outlined. */
const SetTick = ({ label, isTicked, isNext, onPress }) => {
    const styles = useStyles();
    const untickedTone = isNext ? 'accent' : 'faint';
    return (
        <IconButton
            role="checkbox"
            aria-checked={isTicked}
            icon="checkmark"
            label={label}
            tone={isTicked ? 'onFill' : untickedTone}
            onPress={onPress}
            style={[styles.tick, isNext && styles.nextTick, isTicked && styles.doneTick]}
        />
    );
};

const useStyles = createThemedStyles((palette) => ({
    tick: {
        borderRadius: 10,
        borderWidth: 2,
        borderColor: palette.inset,
        backgroundColor: palette.inset,
    },
    nextTick: { borderColor: palette.accent },
    doneTick: { borderColor: palette.success, backgroundColor: palette.success },
}));

export default SetTick;
