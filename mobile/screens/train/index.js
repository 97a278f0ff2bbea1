import { ROUTES } from '../../navigation/routes.js';
import ActiveSessionScreen from './active/ActiveSessionScreen.js';
import ExercisePickerScreen from './exercises/ExercisePickerScreen.js';
import ExerciseScreen from './records/ExerciseScreen.js';
import RecordsScreen from './records/RecordsScreen.js';
import RoutineEditorScreen from './routines/RoutineEditorScreen.js';
import FinishedSessionScreen from './sessions/FinishedSessionScreen.js';
import HistoryScreen from './sessions/HistoryScreen.js';
import SessionEditorScreen from './sessions/SessionEditorScreen.js';
import SessionSummaryScreen from './sessions/SessionSummaryScreen.js';

export const TRAIN_SCREENS = [
    { name: ROUTES.activeSession, component: ActiveSessionScreen },
    { name: ROUTES.exercisePicker, component: ExercisePickerScreen },
    { name: ROUTES.sessionSummary, component: SessionSummaryScreen },
    { name: ROUTES.routineEditor, component: RoutineEditorScreen },
    { name: ROUTES.history, component: HistoryScreen },
    { name: ROUTES.finishedSession, component: FinishedSessionScreen },
    { name: ROUTES.sessionEditor, component: SessionEditorScreen },
    { name: ROUTES.records, component: RecordsScreen },
    { name: ROUTES.exercise, component: ExerciseScreen },
];
