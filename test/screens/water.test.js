import { screen, waitFor } from '@testing-library/react-native';
import { Path, SvgXml } from 'react-native-svg';
import { PALETTES } from '../../mobile/src/theme/palettes.js';
// Loaded here so that transforming echarts does not count against a test's timeout.
import '../../mobile/src/utils/chartRenderer.js';
import { pressButton, pressControl, setUpApp, typeText } from './support/appHarness.js';

const app = setUpApp();

const openFuel = async () => {
    await app.launchSignedIn();
    await pressControl('tab', 'Fuel');
};

const addOtherAmount = async (text, expectedTotal) => {
    await pressButton('Other amount');
    await typeText('Amount', text);
    await pressButton('Add drink');
    await screen.findByText(expectedTotal);
};

test("the bottle button adds the member's own bottle size", async () => {
    await openFuel();
    await pressButton('Settings');
    await pressButton(/Bottle size/);
    await typeText('Bottle size', '650');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('+ Bottle, 650 ml');

    expect(await screen.findByText('650')).toBeOnTheScreen();
});

test('a litre past the target brings a gentle notice', async () => {
    await openFuel();
    await addOtherAmount('2000', '2,000');
    await addOtherAmount('1000', '3,000');
    expect(screen.queryByText("More isn't better")).toBeNull();
    await pressButton('+250 ml');

    expect(await screen.findByText("More isn't better")).toBeOnTheScreen();
});

test('Undo reverses a change to a drink', async () => {
    await openFuel();
    await pressButton('+250 ml');
    await pressButton('Drinks (1)');
    await pressButton(/^250 ml/);
    await typeText('Amount', '400');
    await pressButton('Save');
    await screen.findByText('400 ml');
    await pressButton('Undo');

    expect(await screen.findByText('250 ml')).toBeOnTheScreen();
});

test('the calendar marks a day that met the target', async () => {
    await openFuel();
    await addOtherAmount('2000', '2,000');
    await pressButton('+250 ml');
    await pressButton(/Choose a day$/);

    expect(await screen.findAllByRole('button', { name: /Water target met/ })).toHaveLength(1);
});

test('the date switcher stops at today', async () => {
    await openFuel();
    await pressButton('Previous day');
    await pressButton('Back to today');
    expect(await screen.findByRole('button', { name: 'Next day' })).toBeDisabled();
    await pressButton(/Choose a day$/);

    expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('Trends draws seven bars and the target line', async () => {
    await openFuel();
    await pressButton('+250 ml');
    await pressButton('Trends');
    const chart = await screen.findByLabelText('Water', { includeHiddenElements: true });
    chart.props.onLayout({ nativeEvent: { layout: { width: 340 } } });

    const paths = await waitFor(() => chart.findByType(SvgXml).findAllByType(Path));
    expect(paths.filter(({ props }) => props.fill === PALETTES.light.accent)).toHaveLength(7);
    expect(paths.filter(({ props }) => props.strokeDasharray)).toHaveLength(1);
});

test('with permission denied, the reminder row opens Settings', async () => {
    const services = await app.createSignedInServices(await app.createMember());
    services.notifier.permission = 'denied';
    app.launch(services);
    await pressControl('tab', 'Fuel');
    await pressButton('Settings');
    await pressButton(/Enable in Settings/);

    expect(services.notifier.settingsOpenCount).toBe(1);
});
