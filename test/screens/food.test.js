import { screen } from '@testing-library/react-native';
import { logSampleFood } from '../../dev/sampleClub/steps/food.js';
import { pressButton, pressControl, setUpApp, typeText } from './support/appHarness.js';

const app = setUpApp();

const openHaddockSheet = async () => {
    await app.launchSignedIn();
    await pressControl('tab', 'Fuel');
    await pressButton('Log your lunch');
    await typeText('Search foods', 'haddock');
    await pressButton(/^Haddock, cooked/);
};

const logHaddockFillet = async () => {
    await openHaddockSheet();
    await pressButton('Add food');
    await pressButton('Done · 1 added');
};

test('the figures follow the amount as it is typed', async () => {
    await openHaddockSheet();
    await typeText('Amount', '1,5');

    expect(await screen.findByText('45.0 g')).toBeOnTheScreen();
});

test("changing an entry's amount updates the protein ring", async () => {
    await logHaddockFillet();
    await pressButton(/^Haddock, cooked/);
    await typeText('Amount', '2');
    await pressButton('Save');

    expect(await screen.findByLabelText('Protein: 60 g of 96 g')).toBeOnTheScreen();
});

test('Trends has seven labelled bars for each macro', async () => {
    const member = await app.createMember();
    await logSampleFood(member.api);
    await app.launchSignedIn(member);
    await pressControl('tab', 'Fuel');
    await pressButton('Trends');

    const barLabel = /^(Protein|Carbs|Fat), .*: \d+ of \d+ g$/;
    expect(await screen.findAllByLabelText(barLabel)).toHaveLength(21);
});
