import { dropRequest } from './simulation.js';
import { failWrite } from './testPhone.js';

const removeAt = (items, index) => items.splice(index % items.length, 1)[0];

/** Holds each of `phone`'s storage writes until the test completes, fails or abandons it. */
export const controlWrites = (phone) => {
    const { storage } = phone.services;
    const { setItem } = storage;
    const pendingWrites = [];
    storage.setItem = (key, text) =>
        new Promise((resolve) => pendingWrites.push({ key, text, resolve }));

    return {
        getPendingCount: () => pendingWrites.length,
        completeWrite: (index) => {
            const write = removeAt(pendingWrites, index);
            write?.resolve(setItem(write.key, write.text));
        },
        failWrite: (index) => removeAt(pendingWrites, index)?.resolve(failWrite()),
        abandonWrites: () => pendingWrites.splice(0),
    };
};

/**
 * Holds each of `phone`'s requests, and then its response, until the test forwards or drops it.
 * A request stays deliverable after the phone has timed out, cancelled it or restarted.
 */
export const controlNetwork = (phone, handleRequest) => {
    const exchanges = [];
    phone.transport = (request) => new Promise((resolve) => exchanges.push({ request, resolve }));

    return {
        exchanges,
        /** Delivers a request to the server, or its response to the phone. */
        forwardMessage: async (index) => {
            const exchange = exchanges[index % exchanges.length];
            if (exchange?.response) {
                removeAt(exchanges, index).resolve(exchange.response);
            } else if (exchange) {
                exchange.response = await handleRequest(exchange.request);
            }
        },
        /** Returns the dropped exchange, if there was one. */
        dropMessage: (index) => {
            const exchange = removeAt(exchanges, index);
            exchange?.resolve(dropRequest());
            return exchange;
        },
    };
};
