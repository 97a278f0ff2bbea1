import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { countSetsByMuscleGroup } from '../../../../common/rules/training/sessionStats.js';
import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import MeterBar from '../../../components/MeterBar.js';
import Row from '../../../components/Row.js';
import Section from '../../../components/Section.js';
import { selectExerciseLookup } from '../../../src/store/training/selectors.js';

const SetsByMuscle = ({ session }) => {
    const rows = countSetsByMuscleGroup(session, useSelector(selectExerciseLookup));
    return (
        <Section title="Sets by muscle">
            <Card style={styles.card}>
                {rows.map(({ muscleGroup, setCount }) => (
                    <Row key={muscleGroup} accessible>
                        <AppText style={styles.name}>{muscleGroup}</AppText>
                        <MeterBar fraction={setCount / rows[0].setCount} style={styles.meter} />
                        <AppText variant="rowTitle" style={styles.count}>
                            {setCount}
                        </AppText>
                    </Row>
                ))}
            </Card>
        </Section>
    );
};

const styles = StyleSheet.create({
    card: { gap: 8 },
    name: { minWidth: 88 },
    meter: { flex: 1 },
    count: { minWidth: 22, textAlign: 'right' },
});

export default SetsByMuscle;
