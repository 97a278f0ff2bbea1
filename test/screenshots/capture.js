import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import axe from 'axe-core';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../build/screenshots');
const LAYOUT_DELAY_MS = 300;

// The last variant is the phone's default, so that a scene continues as it began.
const VARIANTS = [
    { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844, isAudited: true },
    { name: 'dark-320', colorScheme: 'dark', width: 320, height: 640 },
    { name: 'light-430', colorScheme: 'light', width: 430, height: 932 },
    { name: 'light-320', colorScheme: 'light', width: 320, height: 640 },
    { name: 'large-text-320', colorScheme: 'light', width: 320, height: 640, fontScale: 1.3 },
    { name: 'light-390', colorScheme: 'light', width: 390, height: 844, isAudited: true },
];

// A browser has no system text size. This scales each font size that is in use, by a style sheet.
const addFontScaleSheet = (fontScale) => {
    const rules = new Set();
    for (const element of document.querySelectorAll('[dir="auto"], input, textarea, select')) {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        if (fontFamily.includes('Inter')) {
            element.dataset.font = `${fontSize}/${lineHeight}`;
            rules.add(`[data-font="${element.dataset.font}"] {
                font-size: calc(${fontSize} * ${fontScale}) !important;
                line-height: calc(${lineHeight} * ${fontScale}) !important;
            }`);
        }
    }
    const sheet = document.createElement('style');
    sheet.textContent = [...rules].join('\n');
    return document.head.appendChild(sheet);
};

const findSeriousViolations = async (page) => {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(() =>
        window.axe.run({ resultTypes: ['violations'] }),
    );
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary}\n  ${nodes[0].html}`);
};

/** Saves the page in every variant, and returns axe-core's serious findings in both themes. */
export const captureVariants = async ({ page, takeScreenshot }, screenName) => {
    const findings = [];
    for (const { name, colorScheme, width, height, fontScale, isAudited } of VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height });
        const fontScaleSheet =
            fontScale && (await page.evaluateHandle(addFontScaleSheet, fontScale));
        await page.waitForTimeout(LAYOUT_DELAY_MS);
        await mkdir(join(OUTPUT_DIRECTORY, name), { recursive: true });
        await takeScreenshot(join(OUTPUT_DIRECTORY, name, `${screenName}.png`));
        await fontScaleSheet?.evaluate((sheet) => sheet.remove());
        if (isAudited) {
            const violations = await findSeriousViolations(page);
            findings.push(...violations.map((violation) => `${name}/${screenName} ${violation}`));
        }
    }
    return findings;
};
