import { useSelector } from 'react-redux';
import { isBetterResult } from '../../../../common/rules/lessons.js';
import Pill from '../../../components/Pill.js';
import { selectPendingAttempts } from '../../../src/store/quizAttempts.js';
import { PENDING_PILL_PROPS } from '../../shared/PendingBadge.js';
import { formatScore } from '../lessons/lessonDisplay.js';

/** Whether the server has `result`. `bestResult` is missing if the lesson has been withdrawn. */
const SaveStatusPill = ({ lessonId, result, bestResult }) => {
    const isPending = useSelector((state) => lessonId in selectPendingAttempts(state));
    if (isPending) {
        return <Pill {...PENDING_PILL_PROPS} />;
    }
    if (!bestResult) {
        return null;
    }
    const label = isBetterResult(bestResult, result)
        ? `Your best is still ${formatScore(bestResult)}`
        : 'Score saved';
    return <Pill label={label} icon="checkmark-circle" tone="success" />;
};

export default SaveStatusPill;
