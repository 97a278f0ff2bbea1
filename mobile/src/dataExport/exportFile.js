import { noop, sumBy } from 'es-toolkit';
import { toDay } from '../../../common/rules/days.js';
import { generateChunks } from '../../../common/rules/export/batches.js';
import { CSV_TABLES, generateCsvParts } from '../../../common/rules/export/csv.js';
import { generateDocumentParts, getExportFileName } from '../../../common/rules/export/document.js';
import { collectExportData } from './collectExportData.js';

const WRITE_ERROR_MESSAGE =
    "The file couldn't be saved. Your phone may be full: free up some space, then try again.";
const SHARE_ERROR_MESSAGE = "Your phone's share menu didn't open. Please try again.";

const DATED_TYPES = ['session', 'foodEntry', 'drink'];

const describeContent = (data, tableName) =>
    tableName
        ? {
              mimeType: 'text/csv',
              parts: generateCsvParts(data, tableName),
              recordTypes: [CSV_TABLES[tableName].recordType],
          }
        : {
              mimeType: 'application/json',
              parts: generateDocumentParts(data),
              recordTypes: DATED_TYPES,
          };

const rethrowWithMessage = (message) => (cause) => {
    throw new Error(message, { cause });
};

const throwIfAborted = (signal) => {
    if (signal.aborted) {
        throw new Error('The export was aborted');
    }
};

/**
 * Writes the member's JSON file or, with `tableName`, a CSV file, and opens the share sheet.
 * Resolves with `{ fileName, missing, isShared }`, and rejects if `signal` aborts first.
 * `onProgress` receives `{ stage: 'download', byteCount }`, then `{ stage: 'write', fraction }`.
 */
export const exportFile = async ({
    member,
    fileSharer,
    summary,
    tableName,
    signal,
    onProgress,
}) => {
    const onBytesReceived = (byteCount) => onProgress({ stage: 'download', byteCount });
    onBytesReceived(0);
    const data = await collectExportData(member, { summary, signal, onBytesReceived });

    const { mimeType, parts, recordTypes } = describeContent(data, tableName);
    const recordCount = sumBy(recordTypes, (type) => data.records[type].length);
    let writtenCount = 0;
    const chunks = generateChunks(parts, data.records, (batchSize) => {
        throwIfAborted(signal);
        writtenCount += batchSize;
        onProgress({ stage: 'write', fraction: writtenCount / recordCount });
    });

    onProgress({ stage: 'write', fraction: 0 });
    const fileName = getExportFileName(toDay(Date.now()), tableName);
    const file = await fileSharer
        .writeFile({ fileName, chunks })
        .catch(rethrowWithMessage(WRITE_ERROR_MESSAGE));

    try {
        throwIfAborted(signal);
        const outcome = await fileSharer
            .shareFile(file, { mimeType })
            .catch(rethrowWithMessage(SHARE_ERROR_MESSAGE));
        return { fileName, missing: data.missing, isShared: outcome === 'shared' };
    } catch (error) {
        // No other app has been offered the file, so it need not wait for the next launch.
        await fileSharer.removeFiles().catch(noop);
        throw error;
    }
};
