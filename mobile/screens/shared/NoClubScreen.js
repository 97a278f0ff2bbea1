import EmptyState from '../../components/EmptyState.js';
import Screen from '../../components/Screen.js';
import ClubEntryForm from './ClubEntryForm.js';
import OfflineBanner from './OfflineBanner.js';

/** What the Club and Learn tabs show to a member who is in no club. */
const NoClubScreen = ({ title, icon, message }) => (
    <Screen
        title={title}
        isTab
        banner={<OfflineBanner message="Joining a club needs a connection." />}
    >
        <EmptyState icon={icon} title="You're not in a club" message={message} />
        <ClubEntryForm />
    </Screen>
);

export default NoClubScreen;
