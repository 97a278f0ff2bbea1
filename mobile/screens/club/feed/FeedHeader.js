import Column from '../../../components/Column.js';

/** The cards above the newest post. Each card has its own bottom margin of ROW_GAP. */
const FeedHeader = () => <Column />;

export default FeedHeader;
