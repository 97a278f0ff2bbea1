export const createHealthController = ({ models }) => ({
    checkHealth: async (request, response) => {
        // Any query will do: it throws a 503 if the database doesn't answer.
        await models.epoch.getEpoch();
        response.json({ status: 'ok' });
    },
});
