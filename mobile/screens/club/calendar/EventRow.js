import moment from 'moment';
import { View } from 'react-native';
import { toDay } from '../../../../common/rules/days.js';
import AppText from '../../../components/AppText.js';
import ListRow from '../../../components/ListRow.js';
import { createThemedStyles } from '../../../src/theme/index.js';
import { getRelativeDayName } from '../../../src/utils/dateFormat.js';
import { formatTimeAndPlace } from '../../../src/utils/eventFormat.js';

/** `prefix` goes before the day, time and place. */
const EventRow = ({ event, today, prefix, onPress }) => {
    const styles = useStyles();
    const start = moment(event.startsAt);
    const dayName = getRelativeDayName(toDay(start), today) ?? start.format('ddd');
    const details = `${dayName} ${formatTimeAndPlace(event)}`;
    const dateTile = (
        <View style={styles.tile}>
            <AppText variant="label" tone="brand" allowFontScaling={false}>
                {start.format('MMM')}
            </AppText>
            <AppText variant="section" tone="brand" allowFontScaling={false} style={styles.date}>
                {start.date()}
            </AppText>
        </View>
    );
    return (
        <ListRow
            leading={dateTile}
            title={event.title}
            subtitle={prefix ? `${prefix} · ${details}` : details}
            onPress={onPress}
        />
    );
};

const useStyles = createThemedStyles((palette) => ({
    tile: {
        width: 44,
        height: 44,
        borderRadius: 13,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.tints.brand,
    },
    date: { marginTop: -3 },
}));

export default EventRow;
