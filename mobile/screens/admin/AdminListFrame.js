import Button from '../../components/Button.js';
import Screen from '../../components/Screen.js';
import OfflineBanner from '../shared/OfflineBanner.js';
import QueryBoundary from '../shared/QueryBoundary.js';

/** The screen around an admin's list. `children(query.data)` must scroll itself. */
const AdminListFrame = ({ title, noun, query, onCreate, children }) => (
    <Screen
        title={title}
        isScrollable={false}
        banner={<OfflineBanner />}
        footer={<Button label={`New ${noun}`} icon="add" onPress={onCreate} />}
    >
        <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
);

export default AdminListFrame;
