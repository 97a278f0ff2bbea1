import { capitalize } from 'es-toolkit';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import Pill from '../../../components/Pill.js';
import Row from '../../../components/Row.js';

const TONES_BY_LEVEL = { beginner: 'success', intermediate: 'accent', advanced: 'warning' };

const Instructions = ({ exercise }) => (
    <Column gap={12}>
        <Row isWrapping>
            <Pill label={exercise.muscleGroup} />
            <Pill label={exercise.equipment} tone="soft" />
            {exercise.level && (
                <Pill label={capitalize(exercise.level)} tone={TONES_BY_LEVEL[exercise.level]} />
            )}
        </Row>
        <AppText>
            {exercise.instructions ??
                "This exercise isn't in the library, so it has no instructions."}
        </AppText>
        <AppText variant="meta" tone="faint">
            Start light, and stop if anything hurts. Ask a coach to check your technique.
        </AppText>
    </Column>
);

export default Instructions;
