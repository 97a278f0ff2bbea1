import { createDomElement } from './createDomElement.js';

const rootElement = document.getElementById('root');
const desktopQuery = window.matchMedia('(min-width: 600px) and (pointer: fine)');

// An iframe gives the app a phone-sized window, so dimensions and modals behave as on a phone.
const renderPhoneFrame = () => {
    const frame = createDomElement('iframe', {
        className: 'phone-frame',
        title: 'Chalkbell',
        src: window.location.href,
    });
    const clearHash = () => window.history.replaceState(null, '', window.location.pathname);
    rootElement.append(frame);
    clearHash();
    window.addEventListener('hashchange', () => {
        frame.contentWindow.location.hash = window.location.hash;
        clearHash();
    });
};

desktopQuery.addEventListener('change', () => window.location.reload());

if (desktopQuery.matches) {
    renderPhoneFrame();
} else {
    import('./renderApp.js').then(({ renderApp }) => renderApp(rootElement));
}
