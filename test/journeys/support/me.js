import { readFile } from 'node:fs/promises';
import { fillField, tapButton, waitForText } from './controls.js';

/** Opens the row or button of the Me tab whose name starts with `name`. */
export const openFromMe = async ({ page, openTab }, name) => {
    await openTab('Me');
    await page.getByRole('button', { name: new RegExp(`^${name}`) }).tap();
};

export const openExportScreen = async (phone) => {
    await openFromMe(phone, 'Export my data');
    await waitForText(phone.page, "Everything you've logged");
};

/** Taps the button and resolves with the downloaded file's `{ fileName, text }`. */
export const downloadFile = async (page, buttonName) => {
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        tapButton(page, buttonName),
    ]);
    return {
        fileName: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
    };
};

export const confirmDeletion = async (page, text = 'DELETE') => {
    await fillField(page, 'Type DELETE to confirm', text);
    await tapButton(page, 'Delete for good');
};
