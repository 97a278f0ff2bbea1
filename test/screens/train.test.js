import { act, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { logSampleTraining } from '../../dev/sampleClub/steps/training.js';
import { pressButton, pressControl, setUpApp, typeText } from './support/appHarness.js';

const app = setUpApp();

// Unlike the native driver, the preset's mock reports no final value, so a fade-in would stay at 0.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(
    (_animationId, _nodeTag, { toValue }, onEnd) =>
        setTimeout(() => act(() => onEnd({ finished: true, value: toValue }))),
);

const launchWithHistory = async () => {
    const member = await app.createMember();
    await logSampleTraining(member.api, 28);
    await app.launchSignedIn(member);
};

const startPushDay = async () => {
    await launchWithHistory();
    await pressButton('Start Push day');
};

const chooseExerciseOption = async (optionName) => {
    await pressButton('Bench Press options');
    await pressButton(optionName);
};

test('a routine is ticked, finished and summarised', async () => {
    await startPushDay();
    await pressControl('checkbox', 'Bench Press set 1 done');
    await pressButton('Skip');
    await pressButton('Finish');
    await pressButton('Save ticked sets only');
    // Android fades the screen in from an opacity of 0.
    await waitFor(() => expect(screen.getByText('Session complete')).toBeVisible());
});

test('a tick redraws no field of another row', async () => {
    await startPushDay();
    const getFieldProps = (setNumber) =>
        screen.getByLabelText(`Bench Press set ${setNumber} weight`).props;
    await screen.findByLabelText('Bench Press set 1 weight');
    const [tickedRowProps, otherRowProps] = [1, 2].map(getFieldProps);
    await pressControl('checkbox', 'Bench Press set 1 done');
    await screen.findByRole('timer');
    expect(getFieldProps(1)).not.toBe(tickedRowProps);
    expect(getFieldProps(2)).toBe(otherRowProps);
});

test('a removed set comes back with Undo', async () => {
    await startPushDay();
    await pressButton('Bench Press set 3 options');
    await pressButton('Remove set');
    expect(screen.queryByLabelText('Bench Press set 3 weight')).toBeNull();
    await pressButton('Undo');
    expect(await screen.findByLabelText('Bench Press set 3 weight')).toHaveDisplayValue('40');
});

test('a removed exercise comes back with Undo', async () => {
    await startPushDay();
    await chooseExerciseOption('Remove exercise');
    expect(screen.queryByLabelText('Bench Press set 1 weight')).toBeNull();
    await pressButton('Undo');
    expect(await screen.findByLabelText('Bench Press set 1 weight')).toHaveDisplayValue('40');
});

test('Move down reorders the exercises without dragging', async () => {
    await startPushDay();
    await chooseExerciseOption('Move down');
    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName(
        'Dumbbell Shoulder Press set 1 done',
    );
});

test("the plate helper loads the next set's weight", async () => {
    await startPushDay();
    await chooseExerciseOption('Plate helper');
    expect(await screen.findByText('Each side: 10 kg')).toBeOnTheScreen();
});

test('a chosen rest length starts after the next tick', async () => {
    await startPushDay();
    await chooseExerciseOption('Rest timer');
    await pressControl('radio', '5:00');
    await pressControl('checkbox', 'Bench Press set 1 done');
    expect(await screen.findByRole('timer')).toHaveTextContent(/5:00|4:\d\d/);
});

test('starting another session offers to resume the active one', async () => {
    await startPushDay();
    await pressButton('Minimise session');
    await pressButton('Start Legs');
    await pressButton('Resume that session');
    expect(await screen.findByLabelText('Bench Press set 1 weight')).toBeOnTheScreen();
});

test('the picker filters by equipment and shows instructions', async () => {
    await app.launchSignedIn();
    await pressButton('New routine');
    await pressButton('Add exercises');
    await typeText('Search exercises', 'squat');
    await pressButton('Equipment: Any kit');
    await pressControl('radio', 'Bodyweight');
    expect(screen.queryByRole('checkbox', { name: 'Squat' })).toBeNull();
    await pressButton('How to do Bodyweight Squat');
    expect(await screen.findByText('Beginner')).toBeOnTheScreen();
});

test("a searched record leads to the exercise's history", async () => {
    await launchWithHistory();
    await pressButton('Records');
    await typeText('Search your records', 'bench');
    await pressButton(/^Bench Press/);
    await screen.findByText('Record history');
    await pressControl('tab', 'History');
    expect(await screen.findAllByText('40 kg × 10')).toHaveLength(3);
});

test('leaving an edited session asks first', async () => {
    await launchWithHistory();
    await pressButton('History');
    await pressButton('Legs');
    await pressButton('Edit');
    await typeText('Squat set 1 reps', '9');
    await pressButton('Back');
    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('a routine is deleted after a confirmation', async () => {
    await launchWithHistory();
    await pressButton('2 exercises · 6 sets');
    await pressButton('Delete routine');
    await pressButton('Delete');
    await screen.findByRole('button', { name: 'Start Push day' });
    expect(screen.queryByRole('button', { name: 'Start At home' })).toBeNull();
});
