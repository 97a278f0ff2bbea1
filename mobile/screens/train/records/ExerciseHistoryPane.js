import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import ItemList from '../../../components/ItemList.js';
import { ROUTES } from '../../../navigation/routes.js';
import { selectExerciseLookup } from '../../../src/store/training/selectors.js';
import { formatShortDay } from '../../../src/utils/dateFormat.js';
import { getSessionTitle } from '../../../src/utils/trainingFormat.js';
import SetListCard from '../sessions/SetListCard.js';

const ExerciseHistoryPane = ({ exerciseId, history, today }) => {
    const navigation = useNavigation();
    const getExercise = useSelector(selectExerciseLookup);
    const entries = useMemo(() => [...history].reverse(), [history]);
    return (
        <ItemList
            data={entries}
            keyExtractor={({ session }) => session.id}
            renderItem={({ item: { session, sets } }) => (
                <SetListCard
                    title={formatShortDay(session.date, today)}
                    subtitle={getSessionTitle(session, getExercise)}
                    sets={sets}
                    note={
                        session.exercises.find((exercise) => exercise.exerciseId === exerciseId)
                            .note
                    }
                    onPress={() =>
                        navigation.push(ROUTES.finishedSession, { sessionId: session.id })
                    }
                />
            )}
        />
    );
};

export default ExerciseHistoryPane;
