import { useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { ROUTES } from '../../navigation/routes.js';
import { useSessionStarter } from '../../src/hooks/useSessionStarter.js';
import { useToday } from '../../src/hooks/useToday.js';
import { selectSortedSessions } from '../../src/store/training/selectors.js';
import FirstSyncBanner from '../shared/sync/FirstSyncBanner.js';
import SyncButton from '../shared/sync/SyncButton.js';
import RoutinesSection from './routines/RoutinesSection.js';
import SessionRow from './sessions/SessionRow.js';
import WeekCard from './WeekCard.js';

const RECENT_SESSION_COUNT = 5;

const TrainScreen = ({ navigation }) => {
    const today = useToday();
    const startSession = useSessionStarter();
    const sessions = useSelector(selectSortedSessions);
    const recentSessions = sessions.slice(-RECENT_SESSION_COUNT).reverse();

    return (
        <Screen
            title="Train"
            isTab
            leading={<SyncButton />}
            trailing={
                <IconButton
                    icon="trophy-outline"
                    label="Records"
                    onPress={() => navigation.navigate(ROUTES.records)}
                />
            }
            banner={<FirstSyncBanner />}
        >
            <WeekCard sessions={sessions} today={today} onStart={() => startSession()} />
            <RoutinesSection />
            <Section
                title="Recent sessions"
                action={{ label: 'History', onPress: () => navigation.navigate(ROUTES.history) }}
            >
                {recentSessions.map((session) => (
                    <SessionRow key={session.id} session={session} today={today} />
                ))}
                {sessions.length === 0 && (
                    <EmptyState
                        icon="barbell-outline"
                        title="No sessions yet — start one"
                        message="Pick a routine above, or build a session as you go."
                    />
                )}
            </Section>
        </Screen>
    );
};

export default TrainScreen;
