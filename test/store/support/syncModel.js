import { groupBy, isEqual, minBy, orderBy, sortBy } from 'es-toolkit';

const isSameVersion = (version, change) =>
    version.id === change.id && isEqual(version.data, change.data);

/**
 * What sync must end with, given every version that a member made. It shares no code with the app.
 * A version is `{ phoneIndex, type, id, updatedAt, data }`, with unique `data`, or null to delete.
 */
export const createSyncModel = () => {
    const versions = [];
    const arrivedChanges = [];

    const settleUnstoredVersions = (phoneIndex, state) =>
        versions
            .filter((version) => version.phoneIndex === phoneIndex && version.state === 'unstored')
            .forEach((version) => Object.assign(version, { state }));

    const getArrivalIndex = (version) => {
        const index = arrivedChanges.findIndex((change) => isSameVersion(version, change));
        return index === -1 ? Infinity : index;
    };

    // A restart may lose a version only before storage has caught up and before the server has it.
    const isSurviving = (version) =>
        version.state !== 'interrupted' || getArrivalIndex(version) < Infinity;

    // A deletion wins, then the latest stamp, then the first to reach the server.
    const findWinner = (recordVersions) => {
        const [latest] = orderBy(recordVersions, ['updatedAt'], ['desc']);
        const tiedVersions = recordVersions.filter(
            ({ updatedAt }) => updatedAt === latest.updatedAt,
        );
        return (
            recordVersions.find(({ data }) => data === null) ?? minBy(tiedVersions, getArrivalIndex)
        );
    };

    return {
        addVersion: (version) => versions.push({ ...version, state: 'unstored' }),
        addArrivals: (changes) => arrivedChanges.push(...changes),
        markStored: (phoneIndex) => settleUnstoredVersions(phoneIndex, 'stored'),
        markRestarted: (phoneIndex) => settleUnstoredVersions(phoneIndex, 'interrupted'),

        /** The live records as `{ type, id, updatedAt, data }`, sorted by id. */
        listExpectedRecords: () => {
            const records = Object.values(groupBy(versions.filter(isSurviving), ({ id }) => id))
                .map(findWinner)
                .filter(({ data }) => data !== null)
                .map(({ type, id, updatedAt, data }) => ({ type, id, updatedAt, data }));
            return sortBy(records, ['id']);
        },
    };
};
