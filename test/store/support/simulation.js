import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import axios, { AxiosError, CanceledError } from 'axios';
import { accountReceived } from '../../../mobile/src/store/account.js';
import { createInProcessServer } from './inProcessServer.js';
import { createTestPhone } from './testPhone.js';

const START_TIME = new Date('2027-01-07T16:00:00Z');

/** Longer than the delay before a push, and shorter than any back-off. */
export const SYNC_DELAY_MS = 400;

export const dropRequest = () => Promise.reject(new AxiosError('Network Error'));

export const holdRequest = () => new Promise(() => {});

export const respondWith = (status, body) => async () => ({
    status,
    headers: {},
    text: JSON.stringify(body),
});

/** Sends an axios request through `transport`, with the request's timeout and abort signal. */
const sendThroughTransport = async (transport, config) => {
    const request = {
        method: config.method.toUpperCase(),
        url: config.url,
        query: { ...config.params },
        headers: { authorization: config.headers.get('Authorization') },
        body: config.data && JSON.parse(config.data),
    };
    let timeoutTimer;
    const { status, headers, text } = await new Promise((resolve, reject) => {
        timeoutTimer = setTimeout(() => reject(new AxiosError('Timeout')), config.timeout);
        if (config.signal) {
            config.signal.onabort = () => reject(new CanceledError());
        }
        transport(request).then(resolve, reject);
    }).finally(() => clearTimeout(timeoutTimer));

    const response = { status, headers, data: text, config };
    if (!config.validateStatus(status)) {
        throw new AxiosError(`Status ${status}`, undefined, config, request, response);
    }
    return response;
};

/**
 * Real phone runtimes and an in-process server, on a fake clock. A test injects a network fault by
 * replacing `phone.transport`, a function from a request to a promise of its response.
 */
export const startSimulation = (serverOptions) => {
    const clock = FakeTimers.install({
        now: START_TIME,
        toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
    });
    const server = createInProcessServer(serverOptions);
    const phonesByUrl = new Map();
    const originalAdapter = axios.defaults.adapter;
    axios.defaults.adapter = (config) => {
        const phone = phonesByUrl.get(config.baseURL);
        phone.requests.push({ url: config.url, sentAt: Date.now() });
        return sendThroughTransport(phone.transport, config);
    };

    const advanceTime = (durationMs) => clock.tickAsync(durationMs);

    /** A phone on which `user`, by default a new one, has signed in and tried a first sync. */
    const openPhone = async ({ user, transport = server.handleRequest } = {}) => {
        const phone = createTestPhone(`in-process:${randomUUID()}`);
        phonesByUrl.set(phone.services.apiUrl, phone);
        phone.requests = [];
        phone.transport = transport;
        phone.signIn = async (signingInUser) => {
            phone.user = signingInUser;
            await phone.runtime.signIn(await server.issueCredentials(signingInUser));
            phone.dispatch(
                accountReceived({ user: { id: signingInUser.id }, club: null, targets: null }),
            );
            await advanceTime(0);
        };
        /** Removes any network fault and runs one sync. */
        phone.sync = () => {
            phone.transport = server.handleRequest;
            phone.getMember().syncScheduler.syncNow();
            return advanceTime(0);
        };
        await phone.launch();
        await phone.signIn(user ?? (await server.createUser()));
        return phone;
    };

    const stop = async () => {
        // A promise chain that outlived the fake clock would go on to poll on real timers.
        await advanceTime(0);
        axios.defaults.adapter = originalAdapter;
        clock.uninstall();
    };

    return {
        clock,
        server,
        advanceTime,
        openPhone,
        stop,
        dropResponse: (request) => server.handleRequest(request).then(dropRequest),
        delayResponse: (delayMs) => async (request) => {
            const response = await server.handleRequest(request);
            return new Promise((resolve) => setTimeout(resolve, delayMs, response));
        },
    };
};

/** Call at the top of a test file. Inside each test, the result is a new `startSimulation()`. */
export const setUpSimulation = (serverOptions) => {
    const simulation = {};
    beforeEach(() => Object.assign(simulation, startSimulation(serverOptions)));
    afterEach(() => simulation.stop());
    return simulation;
};
