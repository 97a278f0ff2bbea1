import { useDispatch, useSelector } from 'react-redux';
import { toRoutine } from '../../../../common/rules/training/routines.js';
import AppText from '../../../components/AppText.js';
import Button from '../../../components/Button.js';
import ButtonRow from '../../../components/ButtonRow.js';
import Column from '../../../components/Column.js';
import IconButton from '../../../components/IconButton.js';
import Notice from '../../../components/Notice.js';
import Row from '../../../components/Row.js';
import Screen from '../../../components/Screen.js';
import Section from '../../../components/Section.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useDialogs } from '../../../src/context/DialogHost.js';
import { useToaster } from '../../../src/context/ToastHost.js';
import { useSessionStarter } from '../../../src/hooks/useSessionStarter.js';
import { useToday } from '../../../src/hooks/useToday.js';
import { deleteRecord, saveRecord } from '../../../src/store/logs/actions.js';
import { selectExerciseLookup } from '../../../src/store/training/selectors.js';
import { formatClockTime, formatLongDay } from '../../../src/utils/dateFormat.js';
import { getSessionTitle } from '../../../src/utils/trainingFormat.js';
import PendingBadge from '../../shared/PendingBadge.js';
import SessionRecords from './SessionRecords.js';
import SessionStats from './SessionStats.js';
import SetListCard from './SetListCard.js';
import { useRouteSession } from './useRouteSession.js';

const FinishedSessionScreen = ({ navigation }) => {
    const dispatch = useDispatch();
    const dialogs = useDialogs();
    const toaster = useToaster();
    const today = useToday();
    const startSession = useSessionStarter();
    const session = useRouteSession();
    const getExercise = useSelector(selectExerciseLookup);
    const title = getSessionTitle(session, getExercise);

    const removeSession = () => {
        dispatch(deleteRecord('session', session.id));
        toaster.showUndo('Session deleted', () => dispatch(saveRecord('session', session)));
    };
    const confirmDeletion = () =>
        dialogs.showConfirmation({
            title: 'Delete this session?',
            message: 'Your records will be worked out again without it.',
            options: [{ label: 'Delete', tone: 'danger', onPress: removeSession }],
        });
    const showMenu = () =>
        dialogs.showMenu({
            title,
            options: [
                {
                    label: 'Save as routine',
                    icon: 'list',
                    onPress: () =>
                        navigation.push(ROUTES.routineEditor, {
                            routine: toRoutine(session, title),
                        }),
                },
                {
                    label: 'Delete session',
                    icon: 'trash-outline',
                    tone: 'danger',
                    onPress: confirmDeletion,
                },
            ],
        });

    const footer = (
        <ButtonRow>
            <Button
                label="Edit"
                icon="create-outline"
                variant="tinted"
                onPress={() => navigation.push(ROUTES.sessionEditor, { sessionId: session.id })}
            />
            <Button label="Repeat" icon="repeat" onPress={() => startSession(toRoutine(session))} />
        </ButtonRow>
    );

    return (
        <Screen
            title="Session"
            trailing={
                <IconButton icon="ellipsis-horizontal" label="Session options" onPress={showMenu} />
            }
            footer={footer}
        >
            <Column gap={4}>
                <Row isWrapping>
                    <AppText variant="title" role="heading">
                        {title}
                    </AppText>
                    <PendingBadge type="session" id={session.id} />
                </Row>
                <AppText tone="soft">
                    {formatLongDay(session.date, today)} · {formatClockTime(session.startedAt)}–
                    {formatClockTime(session.endedAt)}
                </AppText>
            </Column>
            <SessionStats session={session} />
            {Boolean(session.note) && (
                <Notice icon="create-outline" tone="soft" message={session.note} />
            )}
            <Section title="Exercises">
                {session.exercises.map(({ exerciseId, sets, note }, index) => (
                    <SetListCard
                        key={index}
                        title={getExercise(exerciseId).name}
                        sets={sets}
                        note={note}
                        onPress={() => navigation.push(ROUTES.exercise, { exerciseId })}
                    />
                ))}
            </Section>
            <SessionRecords title="Records set" sessionId={session.id} />
        </Screen>
    );
};

export default FinishedSessionScreen;
