import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { findAmongExercises } from '../../../../common/catalog/search.js';
import EmptyState from '../../../components/EmptyState.js';
import ItemList from '../../../components/ItemList.js';
import Screen from '../../../components/Screen.js';
import SearchField from '../../../components/SearchField.js';
import { useSessionStarter } from '../../../src/hooks/useSessionStarter.js';
import { useToday } from '../../../src/hooks/useToday.js';
import { selectExercisesWithRecords } from '../../../src/store/training/selectors.js';
import { GUTTER } from '../../../src/theme/index.js';
import RecordCard from './RecordCard.js';

const RecordsScreen = () => {
    const today = useToday();
    const startSession = useSessionStarter();
    const exercises = useSelector(selectExercisesWithRecords);
    const [query, setQuery] = useState('');
    const matchingExercises = useMemo(
        () => findAmongExercises(query, exercises),
        [query, exercises],
    );

    if (exercises.length === 0) {
        return (
            <Screen title="Records">
                <EmptyState
                    icon="trophy-outline"
                    tone="warning"
                    title="No records yet"
                    message="Finish a session and your bests appear here by themselves."
                    action={{ label: 'Start a session', onPress: () => startSession() }}
                />
            </Screen>
        );
    }
    return (
        <Screen title="Records" isScrollable={false}>
            <View style={styles.search}>
                <SearchField label="Search your records" value={query} onChange={setQuery} />
            </View>
            <ItemList
                data={matchingExercises}
                renderItem={({ item }) => <RecordCard exerciseId={item.id} today={today} />}
                ListEmptyComponent={
                    <EmptyState
                        icon="search"
                        title="No records match"
                        message="An exercise appears here once you've ticked a set of it."
                    />
                }
            />
        </Screen>
    );
};

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER, paddingTop: 12 } });

export default RecordsScreen;
