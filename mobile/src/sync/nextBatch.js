import { MAX_CHANGES_PER_REQUEST } from '../../../common/rules/syncSchemas.js';
import { toChange } from '../store/logs/merge.js';

// Far below the server's limit, so that a batch uploads within the timeout on a weak signal.
const MAX_BATCH_CHARACTERS = 100_000;

function* iterateSendableChanges(queue) {
    for (const [type, shards] of Object.entries(queue)) {
        for (const shard of shards) {
            for (const record of shard) {
                if (!record.rejection) {
                    yield toChange({ type, record });
                }
            }
        }
    }
}

/** The queued changes to send next: at least one, unless all are rejected or none is queued. */
export const getNextBatch = (queue) => {
    const batch = [];
    let characterCount = 0;
    for (const change of iterateSendableChanges(queue)) {
        batch.push(change);
        characterCount += JSON.stringify(change).length;
        if (batch.length === MAX_CHANGES_PER_REQUEST || characterCount >= MAX_BATCH_CHARACTERS) {
            break;
        }
    }
    return batch;
};

export const hasSendableChanges = (queue) => !iterateSendableChanges(queue).next().done;
