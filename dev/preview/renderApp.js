import { AppRegistry } from 'react-native';
import App from '../../mobile/App.js';
import { apiUrl } from './services/apiUrl.js';
import { clipboard } from './services/clipboard.js';
import { connectivity } from './services/connectivity.js';
import DateTimePicker from './services/DateTimePicker.js';
import { fileSharer } from './services/fileSharer.js';
import { links } from './services/links.js';
import { notifier } from './services/notifier.js';
import { storage } from './services/storage.js';
import { tokenVault } from './services/tokenVault.js';
import WebPage from './services/WebPage.js';

const services = {
    apiUrl,
    tokenVault,
    storage,
    connectivity,
    notifier,
    fileSharer,
    clipboard,
    links,
    WebPage,
    DateTimePicker,
};

export const renderApp = async (rootTag) => {
    // A phone has its fonts at launch. Loading them later would shift measured layouts.
    await Promise.all([...document.fonts].map((font) => font.load()));
    AppRegistry.registerComponent('Chalkbell', () => App);
    AppRegistry.runApplication('Chalkbell', { rootTag, initialProps: { services } });
};
