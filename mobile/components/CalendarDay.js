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
            </View>
            <View style={[styles.dot, markLabel && { backgroundColor: palette[markTone] }]} />
        </Touchable>
    );
};

const useStyles = createThemedStyles((palette) => ({
    cell: { flex: 1, height: TOUCH_TARGET, alignItems: 'center', gap: 2 },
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
    dot: { width: 6, height: 6, borderRadius: 3 },
}));

export default CalendarDay;
