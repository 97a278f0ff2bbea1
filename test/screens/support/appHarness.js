import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { signUpMember } from '../../../dev/apiCalls.js';
import App from '../../../mobile/App.js';
import { createAppRuntime } from '../../../mobile/src/runtime/appRuntime.js';
import { startStandInServer } from '../../standIn/standInServer.js';
import { createFakeServices } from '../../support/fakeServices.js';

configure({ asyncUtilTimeout: 20_000 });

export const pressControl = async (role, name) => {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
};

export const pressButton = (name) => pressControl('button', name);

export const typeText = async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label), text);

/** Call at the top of a test file. Starts the stand-in server for the file's tests. */
export const setUpApp = () => {
    const app = {
        /** An onboarded member. Without `inviteCode`, they are the admin of a new club. */
        createMember: (options) =>
            signUpMember(app.server, { clubName: 'Northfield Fitness Club', ...options }),

        /** The services of a phone on which `member` is signed in. */
        createSignedInServices: async (member) => {
            const services = createFakeServices(app.server.url);
            const runtime = createAppRuntime(services);
            await runtime.launch();
            await runtime.signIn(member);
            await runtime.close();
            return services;
        },

        launch: (services = createFakeServices(app.server.url)) => {
            render(<App services={services} />);
            return services;
        },

        /** Unmounts the app, and lets it store its state. */
        quit: () => act(async () => cleanup()),

        /** Launches as `member`, by default a new one, and resolves on the Train tab. */
        launchSignedIn: async (member) => {
            member ??= await app.createMember();
            const services = app.launch(await app.createSignedInServices(member));
            await screen.findByRole('tab', { name: 'Train' });
            return { member, services };
        },
    };

    beforeAll(async () => {
        // Real responses and background sync arrive at any time, so act() cannot wrap them.
        global.IS_REACT_ACT_ENVIRONMENT = false;
        app.server = await startStandInServer();
    });
    afterEach(async () => {
        await app.quit();
        app.server.faults.clear();
    });
    afterAll(() => app.server.stop());
    return app;
};
