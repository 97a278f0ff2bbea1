import { RECORD_TYPES } from '../../common/rules/recordSchemas.js';
import { toEntry } from '../../mobile/src/store/logs/merge.js';

/** The ExportData of a member whose records are the sync `changes`. */
export const createExportData = (changes, fields) => ({
    exportedAt: '2027-01-08T12:00:00.000Z',
    missing: [],
    user: { id: 'member-id', showCalories: false },
    targets: null,
    club: null,
    clubRecords: {},
    records: Object.fromEntries(
        RECORD_TYPES.map((type) => [
            type,
            changes
                .filter((change) => change.type === type)
                .map((change) => toEntry(change).record),
        ]),
    ),
    ...fields,
});
