import EmptyState from '../../../components/EmptyState.js';
import ItemList from '../../../components/ItemList.js';
import FeedHeader from './FeedHeader.js';

const FeedPane = () => (
    <ItemList
        data={[]}
        ListHeaderComponent={FeedHeader}
        ListEmptyComponent={<EmptyState icon="megaphone-outline" title="No announcements yet" />}
    />
);

export default FeedPane;
