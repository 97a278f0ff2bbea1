import Column from '../../../components/Column.js';
import NextEventCard from '../calendar/NextEventCard.js';

/** The cards above the newest post. Each card has its own bottom margin of ROW_GAP. */
const FeedHeader = () => (
    <Column>
        <NextEventCard />
    </Column>
);

export default FeedHeader;
