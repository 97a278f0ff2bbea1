import { createDomElement } from './createDomElement.js';
import { consumeLink, forwardLink } from './deepLinks.js';

const rootElement = document.getElementById('root');
const desktopQuery = window.matchMedia('(min-width: 600px) and (pointer: fine)');

// An iframe gives the app a phone-sized window, so dimensions and modals behave as on a phone.
const renderPhoneFrame = () => {
    const src = window.location.href;
    rootElement.append(
        createDomElement('iframe', { className: 'phone-frame', title: 'Chalkbell', src }),
    );
    consumeLink();
};

const renderPage = async () => {
    if (await forwardLink()) {
        const message = 'The link opened in the tab where Chalkbell is running. Close this tab.';
        rootElement.append(createDomElement('div', { className: 'web-page' }, message));
    } else if (desktopQuery.matches) {
        renderPhoneFrame();
    } else {
        const { renderApp } = await import('./renderApp.js');
        await renderApp(rootElement);
    }
};

desktopQuery.addEventListener('change', () => window.location.reload());
window.addEventListener('hashchange', forwardLink);
renderPage();
