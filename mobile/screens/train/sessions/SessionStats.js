import { useSelector } from 'react-redux';
import { summarizeSession } from '../../../../common/rules/training/sessionStats.js';
import { toDisplayValue } from '../../../../common/rules/units.js';
import StatTiles from '../../../components/StatTiles.js';
import { selectUnits } from '../../../src/store/preferences.js';
import { formatNumber } from '../../../src/utils/numberFormat.js';

const createCountStat = (count, singular) => ({
    value: formatNumber(count),
    label: count === 1 ? singular : `${singular}s`,
});

// A session without weights shows its reps or exercises, never "0 kg".
const createWorkStat = (session, { volumeKg, repCount }, weightUnit) => {
    if (volumeKg > 0) {
        return {
            value: formatNumber(toDisplayValue(volumeKg, weightUnit, 0)),
            label: `${weightUnit.label} lifted`,
        };
    }
    return repCount > 0
        ? createCountStat(repCount, 'Rep')
        : createCountStat(session.exercises.length, 'Exercise');
};

const SessionStats = ({ session }) => {
    const units = useSelector(selectUnits);
    const summary = summarizeSession(session);
    const stats = [
        createCountStat(summary.durationMinutes, 'Minute'),
        createCountStat(summary.setCount, 'Set'),
        createWorkStat(session, summary, units.weight),
    ];
    return <StatTiles stats={stats} />;
};

export default SessionStats;
