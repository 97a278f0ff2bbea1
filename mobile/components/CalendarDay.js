import moment from 'moment';
import { View } from 'react-native';
import { TOUCH_TARGET, createThemedStyles, usePalette } from '../src/theme/index.js';
import { formatLongDay } from '../src/utils/dateFormat.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

const CalendarDay = ({ day, today, isSelected, markLabel, markTone, ...touchableProps }) => {
    const styles = useStyles();
    const palette = usePalette();
    const labelParts = [formatLongDay(day, today), markLabel, isSelected && 'selected'];
    const dotTone = isSelected ? 'onFill' : markTone;
    return (
        <Touchable
            aria-label={labelParts.filter(Boolean).join(', ')}
            style={styles.cell}
            {...touchableProps}
        >
            <View
                style={[
                    styles.circle,
                    day === today && styles.today,
                    isSelected && styles.selected,
                ]}
            >
                <AppText
                    variant={markLabel || isSelected ? 'rowTitle' : 'body'}
                    tone={isSelected ? 'onFill' : 'text'}
                    maxFontSizeMultiplier={1.2}
                >
                    {moment(day).date()}
                </AppText>
                {Boolean(markLabel) && (
                    <View style={[styles.dot, { backgroundColor: palette[dotTone] }]} />
                )}
            </View>
        </Touchable>
    );
};

const useStyles = createThemedStyles((palette) => ({
    cell: { flex: 1, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    circle: {
        width: 34,
        height: 34,
        borderRadius: 17,
        borderWidth: 1.5,
        borderColor: 'transparent',
        alignItems: 'center',
        justifyContent: 'center',
    },
    today: { borderColor: palette.accent },
    selected: { backgroundColor: palette.accent },
    dot: { position: 'absolute', bottom: 1, width: 5, height: 5, borderRadius: 3 },
}));

export default CalendarDay;
