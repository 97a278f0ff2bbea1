import { logSampleTraining } from '../../../dev/sampleClub/steps/training.js';
import { fillField, tapButton, tapTab } from '../../journeys/support/controls.js';
import { logSet, tapRow } from '../../journeys/support/training.js';

const captureEmptyScreens = async (page, capture) => {
    await capture('empty');
    for (const [buttonName, screenName] of [
        ['Records', 'records-empty'],
        ['History', 'history-empty'],
        ['New routine', 'routine-empty'],
    ]) {
        await tapButton(page, buttonName);
        await capture(screenName);
        await tapButton(page, 'Back');
    }
    await tapButton(page, 'Start empty session');
    await capture('active-empty');
    await tapButton(page, 'Add exercises');
    await fillField(page, 'Search exercises', 'Quidditch');
    await capture('picker-empty');
    await tapButton(page, 'Add my own exercise');
    await capture('picker-custom');
};

const capturePicker = async (page, capture) => {
    await tapButton(page, 'Add exercises');
    await page.getByRole('checkbox', { name: 'Squat', exact: true }).tap();
    await capture('picker');
    await tapButton(page, 'How to do Squat');
    await capture('picker-instructions');
    await tapButton(page, 'Close');
    await tapButton(page, 'Muscle group: All muscles');
    await capture('picker-filter');
    await tapButton(page, 'Close');
    await tapButton(page, 'Back');
};

const captureActiveSession = async (page, capture) => {
    await tapButton(page, 'Start Push day');
    await tapButton(page, 'Add set to Bench Press');
    await tapButton(page, 'Bench Press set 1 options');
    await tapButton(page, 'Mark as warm-up');
    await logSet(page, 'Bench Press warm-up 1', { weight: '20', reps: '12' });
    await logSet(page, 'Bench Press set 1', { weight: '52.5', reps: '10' });
    await logSet(page, 'Bench Press set 2', { weight: '57.5', reps: '10' });
    await fillField(page, 'Dumbbell Shoulder Press set 1 reps', '120');
    await page.getByRole('heading', { name: 'Bench Press' }).scrollIntoViewIfNeeded();
    await capture('active');
    for (const [optionName, screenName] of [
        ['Plate helper', 'active-plates'],
        ['Rest timer', 'active-rest'],
    ]) {
        await tapButton(page, 'Bench Press options');
        await tapButton(page, optionName);
        await capture(screenName);
        await tapButton(page, 'Close');
    }
    await tapButton(page, 'Bench Press options');
    await capture('active-menu');
    await tapButton(page, 'Close');
    await capturePicker(page, capture);
    await tapButton(page, 'Minimise session');
    await capture('tab-with-session');
    await page.getByTestId('active-session-bar').tap();
    await tapButton(page, 'Finish');
    await capture('active-finish');
    await tapRow(page, 'Count');
    await capture('summary');
    await tapButton(page, 'Done');
};

const captureHistoryAndRecords = async (page, capture) => {
    await tapRow(page, 'Legs');
    await capture('routine');
    await tapButton(page, 'Back');
    await tapButton(page, 'Records');
    await capture('records');
    await tapRow(page, 'Bench Press');
    await capture('exercise-progress');
    await tapTab(page, 'History');
    await capture('exercise-history');
    await tapTab(page, 'How to');
    await capture('exercise-instructions');
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await tapButton(page, 'History');
    await capture('history');
    await tapRow(page, 'Push day');
    await capture('session');
    await tapButton(page, 'Edit');
    await capture('session-editor');
};

const playTrainScene = async ({ createMember, openSignedInPhone, capture }) => {
    const emptyPhone = await openSignedInPhone();
    await captureEmptyScreens(emptyPhone.page, (name) => capture(emptyPhone, name));

    const member = await createMember();
    await logSampleTraining(member.api, 2);
    const phone = await openSignedInPhone({ member });
    const capturePhone = (name) => capture(phone, name);
    await capturePhone('tab');
    await captureActiveSession(phone.page, capturePhone);
    await captureHistoryAndRecords(phone.page, capturePhone);
};

export default playTrainScene;
