import moment from 'moment';

// These sentences go into the file, so they give whole dates and never "yesterday".
const formatInstant = (instant) => moment(instant).format('HH:mm [on] D MMMM YYYY');

const describeMissingLogs = (lastSyncedAt) =>
    lastSyncedAt
        ? `Anything you changed on another phone after ${formatInstant(lastSyncedAt)}.`
        : "Any sessions, routines, food and water that this phone hasn't downloaded yet.";

const describeMissingClubRecords = (summary) => {
    if (!summary) {
        return 'Your posts, comments, reactions, reports, challenges and lesson scores.';
    }
    const { counts, newestRecords, fetchedAt } = summary;
    const isTruncated = Object.keys(counts).some(
        (listName) => counts[listName] > newestRecords[listName].length,
    );
    const recentRecords = `Club activity and lesson scores after ${formatInstant(fetchedAt)}`;
    return isTruncated ? `${recentRecords}, and your oldest ones.` : `${recentRecords}.`;
};

/** What an export without the server lacks. `summary` is the cached export summary, if any. */
export const listMissingData = (lastSyncedAt, summary) => [
    describeMissingLogs(lastSyncedAt),
    describeMissingClubRecords(summary),
];
