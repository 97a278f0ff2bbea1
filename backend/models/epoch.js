export const createEpochModel = (database) => ({
    getEpoch: async () => (await database.queryRow('SELECT epoch FROM sync_epoch')).epoch,

    rotateEpoch: async () => {
        const row = await database.queryRow(
            'UPDATE sync_epoch SET epoch = gen_random_uuid() RETURNING epoch',
        );
        return row.epoch;
    },
});
