// Queries by role skip the screens that are hidden behind the current one.

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const tapButton = (scope, name) => getButton(scope, name).tap();

export const tapTab = (scope, name) => scope.getByRole('tab', { name, exact: true }).tap();

export const tapRadio = (scope, name) => scope.getByRole('radio', { name, exact: true }).tap();

export const fillField = (scope, name, text) => getField(scope, name).fill(text);

/** Elements of the current screen or sheet whose whole text is `text`, or matches it as a RegExp. */
export const getText = (page, text) =>
    page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *)'));

export const waitForText = (page, text) => getText(page, text).first().waitFor();

export const waitForTextRemoval = (page, text) =>
    getText(page, text).first().waitFor({ state: 'detached' });

/** Waits for a sheet's entrance to end. Under a fake clock, it can look stable while it moves. */
export const waitForSheet = (page) =>
    page.locator('[role="dialog"][style*="translateY(0px)"]').waitFor();
