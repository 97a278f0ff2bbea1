import { range } from 'es-toolkit';
import { View } from 'react-native';
import { createThemedStyles } from '../src/theme/index.js';
import AppText from './AppText.js';
import Column from './Column.js';
import IconTile from './IconTile.js';
import Row from './Row.js';

/** The head of a step form. With `stepCount`, dots show progress up to `stepIndex`. */
const StepHeader = ({ icon, tone, title, message, stepIndex, stepCount }) => {
    const styles = useStyles();
    return (
        <Column gap={8} style={styles.header}>
            <IconTile icon={icon} tone={tone} size={64} />
            <AppText variant="title" role="heading" isCentered>
                {title}
            </AppText>
            <AppText tone="soft" isCentered style={styles.message}>
                {message}
            </AppText>
            {stepCount && (
                <Row
                    gap={6}
                    accessible
                    role="img"
                    aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
                >
                    {range(stepCount).map((index) => (
                        <View
                            key={index}
                            style={[
                                styles.dot,
                                index <= stepIndex && styles.reachedDot,
                                index === stepIndex && styles.currentDot,
                            ]}
                        />
                    ))}
                </Row>
            )}
        </Column>
    );
};

const useStyles = createThemedStyles((palette) => ({
    header: { alignItems: 'center' },
    message: { alignSelf: 'stretch' },
    dot: { width: 8, height: 8, marginTop: 4, borderRadius: 4, backgroundColor: palette.border },
    reachedDot: { backgroundColor: palette.brand },
    currentDot: { width: 22 },
}));

export default StepHeader;
