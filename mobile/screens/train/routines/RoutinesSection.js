import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { useSelector } from 'react-redux';
import { STARTER_ROUTINES } from '../../../../common/catalog/starterRoutines.js';
import Button from '../../../components/Button.js';
import ListRow from '../../../components/ListRow.js';
import Section from '../../../components/Section.js';
import { ROUTES } from '../../../navigation/routes.js';
import { useSessionStarter } from '../../../src/hooks/useSessionStarter.js';
import { selectExerciseLookup, selectRoutines } from '../../../src/store/training/selectors.js';
import { formatCount } from '../../../src/utils/numberFormat.js';
import PendingBadge from '../../shared/PendingBadge.js';

const describeRoutine = ({ items }) => {
    const setCount = sumBy(items, (item) => item.defaultSets);
    return `${formatCount(items.length, 'exercise')} · ${formatCount(setCount, 'set')}`;
};

const RoutinesSection = () => {
    const navigation = useNavigation();
    const startSession = useSessionStarter();
    const getExercise = useSelector(selectExerciseLookup);
    const ownRoutines = useSelector(selectRoutines);
    const hasOwnRoutines = ownRoutines.length > 0;
    const isBodyweightOnly = ({ items }) =>
        items.every(({ exerciseId }) => getExercise(exerciseId).equipment === 'Bodyweight');

    return (
        <Section
            title={hasOwnRoutines ? 'Routines' : 'Starter routines'}
            action={{
                label: 'New routine',
                onPress: () => navigation.navigate(ROUTES.routineEditor),
            }}
        >
            {(hasOwnRoutines ? ownRoutines : STARTER_ROUTINES).map((routine) => (
                <ListRow
                    key={routine.id ?? routine.name}
                    icon={isBodyweightOnly(routine) ? 'body-outline' : 'barbell'}
                    title={routine.name}
                    titleBadge={hasOwnRoutines && <PendingBadge type="routine" id={routine.id} />}
                    subtitle={describeRoutine(routine)}
                    onPress={() =>
                        navigation.navigate(ROUTES.routineEditor, {
                            routine,
                            isStarter: !hasOwnRoutines,
                        })
                    }
                    action={
                        <Button
                            label="Start"
                            aria-label={`Start ${routine.name}`}
                            variant="tinted"
                            isCompact
                            onPress={() => startSession(routine)}
                        />
                    }
                />
            ))}
        </Section>
    );
};

export default RoutinesSection;
