import { createDomElement } from '../createDomElement.js';

const objectUrls = [];

export const fileSharer = {
    writeFile: async ({ fileName, chunks }) => new File(await Array.fromAsync(chunks), fileName),
    shareFile: async (file, { mimeType }) => {
        const href = URL.createObjectURL(new Blob([file], { type: mimeType }));
        objectUrls.push(href);
        createDomElement('a', { href, download: file.name }).click();
        return 'shared';
    },
    removeFiles: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
