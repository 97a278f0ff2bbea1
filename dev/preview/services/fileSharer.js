import { createDomElement } from '../createDomElement.js';

const objectUrls = [];

const removeFiles = async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));

const writeFile = async ({ fileName, chunks }) => {
    await removeFiles();
    return new File([...chunks], fileName);
};

const shareFile = async (file, { mimeType }) => {
    const href = URL.createObjectURL(new Blob([file], { type: mimeType }));
    objectUrls.push(href);
    createDomElement('a', { href, download: file.name }).click();
    return 'shared';
};

export const fileSharer = { writeFile, shareFile, removeFiles };
