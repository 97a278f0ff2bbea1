import moment from 'moment';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { isBetterScore } from '../../../../common/rules/personalRecords.js';
import { listProgressPoints } from '../../../../common/rules/training/exerciseHistory.js';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Chart from '../../../components/Chart.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';
import { selectUnits } from '../../../src/store/preferences.js';
import { usePalette } from '../../../src/theme/index.js';
import { RECORD_LABELS, formatRecordValue } from '../../../src/utils/trainingFormat.js';
import { createProgressChartOption } from './progressChartOption.js';

const ProgressCard = ({ history, kind }) => {
    const palette = usePalette();
    const { weight: weightUnit } = useSelector(selectUnits);
    const points = useMemo(() => listProgressPoints(history, kind), [history, kind]);
    const option = useMemo(
        () => createProgressChartOption({ points, kind, weightUnit, palette }),
        [points, kind, weightUnit, palette],
    );
    const formatValue = (value) => formatRecordValue(kind, value, weightUnit);
    const [first, last] = [points[0], points.at(-1)];
    const firstMonth = moment(first.date).format('MMM YYYY');

    return (
        <Card>
            <Row isWrapping style={styles.header}>
                <AppText variant="rowTitle">{RECORD_LABELS[kind]} by day</AppText>
                {isBetterScore(last.value, first.value) && (
                    <Pill
                        tone="success"
                        label={`+${formatValue(last.value - first.value)} since ${firstMonth}`}
                    />
                )}
            </Row>
            {points.length > 1 ? (
                <Chart
                    option={option}
                    height={180}
                    label={`${RECORD_LABELS[kind]}: from ${formatValue(first.value)} in ${firstMonth} to ${formatValue(last.value)} last time`}
                />
            ) : (
                <AppText tone="soft">Log this on another day and your chart starts here.</AppText>
            )}
            {kind === 'oneRepMax' && (
                <AppText variant="meta" tone="faint">
                    1RM means one-rep max. It is an estimate from your sets, not a weight to
                    attempt.
                </AppText>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });

export default ProgressCard;
