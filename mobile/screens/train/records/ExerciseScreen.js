import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../../components/Card.js';
import EmptyState from '../../../components/EmptyState.js';
import ScrollContent from '../../../components/ScrollContent.js';
import Screen from '../../../components/Screen.js';
import Segments from '../../../components/Segments.js';
import { useToday } from '../../../src/hooks/useToday.js';
import { selectExercise, selectExerciseHistory } from '../../../src/store/training/selectors.js';
import { GUTTER } from '../../../src/theme/index.js';
import Instructions from '../exercises/Instructions.js';
import ExerciseHistoryPane from './ExerciseHistoryPane.js';
import ProgressPane from './ProgressPane.js';

const PANE_OPTIONS = [
    { value: 'progress', label: 'Progress' },
    { value: 'history', label: 'History' },
    { value: 'instructions', label: 'How to' },
];

const ExercisePane = ({ pane, ...paneProps }) => {
    if (pane === 'instructions') {
        return (
            <ScrollContent>
                <Card>
                    <Instructions exercise={paneProps.exercise} />
                </Card>
            </ScrollContent>
        );
    }
    if (paneProps.history.length === 0) {
        return (
            <EmptyState
                icon="trending-up"
                title="Nothing logged yet"
                message="Tick a set of this exercise and your progress starts here."
            />
        );
    }
    return pane === 'progress' ? (
        <ProgressPane {...paneProps} />
    ) : (
        <ExerciseHistoryPane {...paneProps} />
    );
};

const ExerciseScreen = ({ route }) => {
    const { exerciseId } = route.params;
    const today = useToday();
    const exercise = useSelector((state) => selectExercise(state, exerciseId));
    const history = useSelector((state) => selectExerciseHistory(state, exerciseId));
    const [pane, setPane] = useState(history.length > 0 ? 'progress' : 'instructions');
    return (
        <Screen title={exercise.name} isScrollable={false}>
            <View style={styles.segments}>
                <Segments options={PANE_OPTIONS} value={pane} onChange={setPane} />
            </View>
            <ExercisePane
                pane={pane}
                exerciseId={exerciseId}
                exercise={exercise}
                history={history}
                today={today}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({ segments: { paddingHorizontal: GUTTER, paddingTop: GUTTER } });

export default ExerciseScreen;
