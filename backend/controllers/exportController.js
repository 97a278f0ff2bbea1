import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants as zlibConstants, createGunzip, createGzip } from 'node:zlib';
import { mapValues, sumBy } from 'es-toolkit';
import { toDay } from '../../common/rules/days.js';
import { generateDocumentParts, getExportFileName } from '../../common/rules/export/document.js';
import { createSignedOutError } from '../errors.js';
import { createExportLimits } from '../security/exportLimits.js';
import { toUserView } from '../views/accountViews.js';

const STALLED_CLIENT_TIMEOUT_MS = 60_000;
// The phone stores the summary as one row, which must stay small.
const SUMMARY_ROWS_PER_LIST = 100;

async function* generateDocument({ user, readBatches, ...snapshot }, now) {
    const parts = generateDocumentParts({
        ...snapshot,
        exportedAt: now.toISOString(),
        missing: [],
        user: toUserView(user, now.getFullYear()),
        targets: user.targets,
    });
    for (const { text, recordType, formatBatch } of parts) {
        if (recordType) {
            for await (const batch of readBatches(recordType)) {
                yield formatBatch(batch);
            }
        } else {
            yield text;
        }
    }
}

/** Resolves with an array of buffers. Joining them would double the memory that they take. */
const compressChunks = (chunks) =>
    pipeline(chunks, createGzip({ level: zlibConstants.Z_BEST_SPEED }), (gzip) => gzip.toArray());

const countBytes = (buffers) => sumBy(buffers, (buffer) => buffer.length);

const sendCompressedBody = (request, response, buffers) => {
    const body = Readable.from(buffers);
    response.setTimeout(STALLED_CLIENT_TIMEOUT_MS).vary('Accept-Encoding');
    if (request.acceptsEncodings('gzip')) {
        response.set({ 'Content-Encoding': 'gzip', 'Content-Length': countBytes(buffers) });
        body.pipe(response);
    } else {
        body.pipe(createGunzip()).pipe(response);
    }
};

export const createExportController = ({ models, clock }) => {
    const { enqueueBuild, trackDownload } = createExportLimits();

    // The whole document is compressed before any of it is sent. A slow client then holds a small
    // buffer instead of a database connection, and a failure is still an error response.
    const buildCompressedDocument = (userId) =>
        enqueueBuild(() =>
            models.memberData.readSnapshot(userId, (snapshot) =>
                compressChunks(generateDocument(snapshot, clock.now())),
            ),
        );

    return {
        sendExport: async (request, response) => {
            const compressedDocument = await buildCompressedDocument(request.user.id);
            if (!compressedDocument) {
                throw createSignedOutError(request.epoch);
            }
            trackDownload(response, countBytes(compressedDocument));
            response.attachment(getExportFileName(toDay(clock.now())));
            sendCompressedBody(request, response, compressedDocument);
        },

        showSummary: async (request, response) => {
            const clubRecords = await models.memberData.listClubRecords(request.user.id);
            response.json({
                counts: mapValues(clubRecords, (rows) => rows.length),
                newestRecords: mapValues(clubRecords, (rows) => rows.slice(-SUMMARY_ROWS_PER_LIST)),
            });
        },
    };
};
