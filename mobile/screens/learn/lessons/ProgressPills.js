import Pill from '../../../components/Pill.js';
import { PENDING_PILL_PROPS } from '../../shared/PendingBadge.js';
import { formatScore } from './lessonDisplay.js';

const ProgressPills = ({ lesson: { progress, hasPendingAttempt } }) => (
    <>
        {progress && <Pill label={`Complete · ${formatScore(progress)}`} tone="success" />}
        {hasPendingAttempt && <Pill {...PENDING_PILL_PROPS} />}
    </>
);

export default ProgressPills;
