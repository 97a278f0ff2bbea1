import { useSelector } from 'react-redux';
import GroupedRow from '../../../components/GroupedRow.js';
import { useToday } from '../../../src/hooks/useToday.js';
import { selectUnits } from '../../../src/store/preferences.js';
import { describeEntry } from './syncText.js';

const QueueEntryRow = ({ entry }) => {
    const units = useSelector(selectUnits);
    const today = useToday();
    return <GroupedRow {...describeEntry(entry, { units, today })} />;
};

export default QueueEntryRow;
