import { createDomElement } from './createDomElement.js';

/**
 * Shows a modal dialog above the app. `onClose` receives the pressed button's label, or '' after
 * Escape. The first of `buttonLabels` is the default action. Returns a function that removes it.
 */
export const showSystemDialog = ({ title, content, buttonLabels, colorScheme = '', onClose }) => {
    const buttons = buttonLabels.map((label, index) =>
        createDomElement('button', { value: label, formNoValidate: index > 0 }, label),
    );
    const form = createDomElement(
        'form',
        { method: 'dialog' },
        createDomElement('strong', {}, title),
        content,
        createDomElement('footer', {}, ...buttons),
    );
    const dialog = createDomElement(
        'dialog',
        { className: 'system-dialog', ariaLabel: title },
        form,
    );
    dialog.style.colorScheme = colorScheme;
    dialog.addEventListener('close', () => {
        dialog.remove();
        onClose(dialog.returnValue);
    });
    document.body.append(dialog);
    dialog.showModal();
    return () => dialog.remove();
};
