import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { AppState } from 'react-native';
import { createTestPhone, failWrite } from '../store/support/testPhone.js';
import { pressButton, pressControl, setUpApp } from './support/appHarness.js';

const app = setUpApp();

/** The services of a phone that queued `drinkCount` drinks offline, before its first sync. */
const createServicesWithQueue = async (drinkCount) => {
    const member = await app.createMember();
    const phone = createTestPhone(app.server.url);
    app.server.faults.dropRequests();
    await phone.launch();
    await phone.runtime.signIn(member);
    phone.getMember().syncScheduler.stop();
    range(drinkCount).forEach(phone.saveDrink);
    await phone.runtime.close();
    app.server.faults.clear();
    return phone.services;
};

const openSheetWithRejectedDrink = async () => {
    const services = await createServicesWithQueue(1);
    const applyChanges = jest.spyOn(app.server.models.records, 'applyChanges');
    applyChanges.mockResolvedValue(['rejected']);
    app.launch(services);
    await pressButton('Sync: 1 change not synced');
    await screen.findByText('Another kind of record has this id.');
    applyChanges.mockRestore();
};

test('a 403 shows "forbidden" over a long queue, which Retry now then sends', async () => {
    const services = await createServicesWithQueue(300);
    app.server.faults.refuseRequests(403, { path: '/sync' });
    app.launch(services);
    await pressButton("Sync: Can't sync just now");

    expect(await screen.findByText(/forbidden/)).toBeOnTheScreen();
    expect(screen.getByText('300')).toBeOnTheScreen();
    expect(screen.queryByText('250 ml')).toBeNull();

    await pressButton('Retry now');
    app.server.faults.clear();
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(screen.getByText('Last synced: Just now')).toBeOnTheScreen();
});

test('Try again sends a rejected change', async () => {
    await openSheetWithRejectedDrink();
    await pressButton('Try again');
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a new phone says that its history is on its way, and syncs on returning to the app', async () => {
    const member = await app.createMember();
    app.server.faults.delayResponses(60_000, { path: '/sync' });
    AppState.addEventListener.mockClear();
    await app.launchSignedIn(member);
    await screen.findByText('Getting your history…');

    app.server.faults.clear();
    const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
    await act(async () => listeners.forEach((listener) => listener('active')));
    // The held request times out after 15 s, so an earlier sync is due to the return.
    await waitFor(() => expect(screen.queryByText(/Getting your history/)).toBeNull(), {
        timeout: 10_000,
    });
});

test('unreadable storage offers a retry', async () => {
    const services = await createServicesWithQueue(0);
    jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('I/O error'));
    app.launch(services);
    await screen.findByText("Can't open your saved data");
    await pressButton('Try again');
    expect(await screen.findByRole('tab', { name: 'Train' })).toBeSelected();
});

test("a newer app's data asks for an update", async () => {
    const services = await createServicesWithQueue(0);
    services.storage.rows.set('device', '{"version":99,"value":{}}');
    app.launch(services);
    expect(await screen.findByText('Chalkbell needs an update')).toBeOnTheScreen();
});

test('a banner shows while storage cannot be written', async () => {
    const { services } = await app.launchSignedIn();
    await pressControl('tab', 'Fuel');
    const { setItem } = services.storage;
    services.storage.setItem = (key, text) =>
        key.includes('/queue/') ? failWrite() : setItem(key, text);
    await pressButton('+250 ml');
    expect(await screen.findByText("Can't save to this phone")).toBeOnTheScreen();

    services.storage.setItem = setItem;
    await waitFor(() => expect(screen.queryByText("Can't save to this phone")).toBeNull());
});
