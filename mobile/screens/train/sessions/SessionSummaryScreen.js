import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { toRoutine } from '../../../../common/rules/training/routines.js';
import Button from '../../../components/Button.js';
import Hero from '../../../components/Hero.js';
import IconTile from '../../../components/IconTile.js';
import Screen from '../../../components/Screen.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useToday } from '../../../src/hooks/useToday.js';
import { selectExerciseLookup } from '../../../src/store/training/selectors.js';
import { formatLongDay } from '../../../src/utils/dateFormat.js';
import { getSessionTitle } from '../../../src/utils/trainingFormat.js';
import SessionRecords from './SessionRecords.js';
import SessionStats from './SessionStats.js';
import SetsByMuscle from './SetsByMuscle.js';
import { useRouteSession } from './useRouteSession.js';

const SessionSummaryScreen = ({ navigation }) => {
    const insets = useSafeAreaInsets();
    const today = useToday();
    const session = useRouteSession();
    const title = getSessionTitle(session, useSelector(selectExerciseLookup));
    const footer = (
        <>
            <Button label="Done" onPress={() => navigation.popTo(ROUTES.tabs)} />
            <Button
                label="Save as routine"
                variant="plain"
                onPress={() =>
                    navigation.navigate(ROUTES.routineEditor, {
                        routine: toRoutine(session, title),
                    })
                }
            />
        </>
    );
    return (
        <Screen footer={footer}>
            <Hero
                emblem={<IconTile icon="trophy" size={80} isFilled />}
                bandHeight={insets.top + 88}
                title="Session complete"
                subtitle={`${title} · ${formatLongDay(session.date, today)}`}
            />
            <SessionStats session={session} />
            <SessionRecords title="New records" sessionId={session.id} />
            <SetsByMuscle session={session} />
        </Screen>
    );
};

export default SessionSummaryScreen;
