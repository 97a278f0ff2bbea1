import { randomUUID } from 'node:crypto';

export const createEpochModel = (tables) => ({
    getEpoch: async () => tables.epoch,

    rotateEpoch: async () => {
        tables.epoch = randomUUID();
        return tables.epoch;
    },
});
