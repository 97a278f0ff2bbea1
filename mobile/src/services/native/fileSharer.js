import {
    appendFile,
    CachesDirectoryPath,
    exists,
    mkdir,
    unlink,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// Caches are excluded from backups, and react-native-share's FileProvider exposes no other
// private directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
// In UTF-16 code units. Each write is base64-encoded on the JavaScript thread, so this bounds
// both memory use and the time for which the thread is blocked.
const BLOCK_LENGTH = 128 * 1024;
const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

/** Regroups `chunks` into blocks of at most BLOCK_LENGTH, never splitting a surrogate pair. */
function* generateBlocks(chunks) {
    let buffer = '';
    for (const chunk of chunks) {
        buffer += chunk;
        while (buffer.length > BLOCK_LENGTH) {
            const splitsPair = buffer.codePointAt(BLOCK_LENGTH - 1) > MAX_SINGLE_UNIT_CODE_POINT;
            const endIndex = splitsPair ? BLOCK_LENGTH - 1 : BLOCK_LENGTH;
            yield buffer.slice(0, endIndex);
            buffer = buffer.slice(endIndex);
        }
    }
    yield buffer;
}

const removeFiles = async () => {
    // unlink is recursive, and rejects for a missing path.
    if (await exists(EXPORT_DIRECTORY)) {
        await unlink(EXPORT_DIRECTORY);
    }
};

const writeFile = async ({ fileName, chunks }) => {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await removeFiles();
    try {
        await mkdir(EXPORT_DIRECTORY);
        for (const block of generateBlocks(chunks)) {
            await appendFile(path, block, 'utf8');
        }
    } catch (error) {
        await removeFiles();
        throw error;
    }
    return { path };
};

const shareFile = async ({ path }, { mimeType }) => {
    const { success } = await Share.open({
        url: `file://${path}`,
        type: mimeType,
        failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
};

/** @type {import('../interfaces.js').FileSharer} */
export const fileSharer = { writeFile, shareFile, removeFiles };
