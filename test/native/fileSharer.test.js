import { CACHES_DIRECTORY, fileSystemModule, shareModule } from './support/nativeModules.js';
import { fileSharer } from '../../mobile/src/services/native/fileSharer.js';

let blocksByPath;

const listFiles = (directory = CACHES_DIRECTORY) =>
    [...blocksByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
const readText = ({ path }) => Buffer.concat(blocksByPath.get(path)).toString();
const appendBlock = async (path, base64) => {
    blocksByPath.set(path, [...(blocksByPath.get(path) ?? []), Buffer.from(base64, 'base64')]);
};
const writeExport = (chunks, fileName = 'export.json') =>
    fileSharer.writeFile({ fileName, chunks });
const shareExport = async () =>
    fileSharer.shareFile(await writeExport(['{}']), { mimeType: 'application/json' });

beforeEach(() => {
    blocksByPath = new Map();
    fileSystemModule.appendFile.mockImplementation(appendBlock);
    fileSystemModule.exists.mockImplementation(async (path) => listFiles(path).length > 0);
    fileSystemModule.unlink.mockImplementation(async (directory) => {
        if (listFiles(directory).length === 0) {
            throw new Error(`ENOENT: ${directory}`);
        }
        listFiles(directory).forEach((path) => blocksByPath.delete(path));
    });
});

describe('writeFile', () => {
    test('writes the chunks in order as UTF-8', async () => {
        expect(readText(await writeExport(['{"name":', '"Zoë 💪"', '}']))).toBe(
            '{"name":"Zoë 💪"}',
        );
    });

    test('creates an empty file when there are no chunks', async () => {
        expect(readText(await writeExport([]))).toBe('');
    });

    test('merges small chunks into one native write', async () => {
        await writeExport(Array(1000).fill('{},'));
        expect(fileSystemModule.appendFile).toHaveBeenCalledTimes(1);
    });

    test.each(['', 'x'])('splits a large chunk between characters (prefix %j)', async (prefix) => {
        const expected = prefix + '💪'.repeat(200_000);
        const file = await writeExport([expected]);
        expect(fileSystemModule.appendFile.mock.calls.length).toBeGreaterThan(1);
        expect(readText(file)).toBe(expected);
    });

    test('removes the previous export', async () => {
        await writeExport(['old'], 'old.json');
        const file = await writeExport(['new'], 'new.json');
        expect(listFiles()).toEqual([file.path]);
    });

    test('rejects and leaves no file when a write fails part-way', async () => {
        fileSystemModule.appendFile
            .mockImplementationOnce(appendBlock)
            .mockRejectedValueOnce(new Error('ENOSPC'));
        await expect(writeExport(['x'.repeat(500_000)])).rejects.toThrow('ENOSPC');
        expect(listFiles()).toEqual([]);
    });

    test('rejects and leaves no file when the iterator throws', async () => {
        function* generateChunks() {
            yield 'x'.repeat(500_000);
            throw new Error('serialisation failed');
        }
        await expect(writeExport(generateChunks())).rejects.toThrow('serialisation failed');
        expect(listFiles()).toEqual([]);
    });
});

describe('shareFile', () => {
    test('passes a file URL and the MIME type to the share sheet', async () => {
        shareModule.open.mockResolvedValue({ success: true });
        expect(await shareExport()).toBe('shared');
        // The library moves `url` into `urls` on iOS.
        const [{ url, urls = [url], type }] = shareModule.open.mock.lastCall;
        expect(urls).toEqual(['file:///caches/exports/export.json']);
        expect(type).toBe('application/json');
    });

    test('resolves to cancelled when the sheet is dismissed', async () => {
        shareModule.open.mockResolvedValue({ success: false, message: 'CANCELED' });
        expect(await shareExport()).toBe('cancelled');
    });

    test('rejects when the sheet fails', async () => {
        shareModule.open.mockRejectedValue(new Error('activityError'));
        await expect(shareExport()).rejects.toThrow('activityError');
    });
});

test('removeFiles deletes the export and is idempotent', async () => {
    await writeExport(['{}']);
    await fileSharer.removeFiles();
    await fileSharer.removeFiles();
    expect(listFiles()).toEqual([]);
});
