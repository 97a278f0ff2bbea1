import { meanBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Column from '../../../components/Column.js';
import IconTile from '../../../components/IconTile.js';
import Row from '../../../components/Row.js';
import { formatCount, formatQuantity } from '../../../src/utils/numberFormat.js';
import TrendBars from './TrendBars.js';

const describeAverage = (loggedPoints, today) => {
    if (loggedPoints.length === 0) {
        return 'Nothing logged yet. Tap a day to add to it.';
    }
    const todayNote = loggedPoints.at(-1).day === today ? ', including today' : '';
    return `Average of the ${formatCount(loggedPoints.length, 'day')} you logged${todayNote}`;
};

/**
 * Daily bars of one `nutrient` (see theme/nutrients.js) against its target. `points`, which the
 * caller memoizes, are `{ day, value, target, isLogged }` in the stored unit, and end with today.
 * The average leaves out days without a log, since their intake is unknown rather than zero.
 */
const TrendCard = ({ nutrient, unit, points, onSelectDay }) => {
    const { day: today, target } = points.at(-1);
    const loggedPoints = points.filter(({ isLogged }) => isLogged);
    const average = meanBy(loggedPoints, ({ value }) => value);
    return (
        <Card>
            <Row gap={12} isWrapping>
                <IconTile icon={nutrient.icon} tone={nutrient.tone} />
                <Column>
                    <AppText variant="rowTitle" role="heading">
                        {nutrient.label}
                    </AppText>
                    <AppText variant="meta" tone="soft">
                        Target {formatQuantity(target, unit, 0)}
                    </AppText>
                </Column>
                {loggedPoints.length > 0 && (
                    <Column accessible style={styles.average}>
                        <AppText variant="barTitle">{formatQuantity(average, unit, 0)}</AppText>
                        <AppText variant="label" tone="faint">
                            Average
                        </AppText>
                    </Column>
                )}
            </Row>
            <TrendBars nutrient={nutrient} unit={unit} points={points} onSelectDay={onSelectDay} />
            <AppText variant="meta" tone="faint">
                {describeAverage(loggedPoints, today)}
            </AppText>
        </Card>
    );
};

const styles = StyleSheet.create({ average: { flexGrow: 1, alignItems: 'flex-end' } });

export default TrendCard;
