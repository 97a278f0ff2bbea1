/* global CHALKBELL_API_URL -- inlined by babel.config.cjs */

// Must be the first import: it defines crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import App from './App.js';
import appManifest from './app.json' with { type: 'json' };
import { clipboard } from './src/services/native/clipboard.js';
import { createConnectivity } from './src/services/native/connectivity.js';
import DateTimePicker from './src/services/native/DateTimePicker.js';
import { fileSharer } from './src/services/native/fileSharer.js';
import { links } from './src/services/native/links.js';
import { createNotifier } from './src/services/native/notifier.js';
import { tokenVault } from './src/services/native/tokenVault.js';
import WebPage from './src/services/native/WebPage.js';

/** @type {import('./src/services/interfaces.js').Services} */
const services = {
    apiUrl: CHALKBELL_API_URL,
    tokenVault,
    storage: createAsyncStorage('chalkbell'),
    connectivity: createConnectivity(),
    // A separate database, so that clearing a member's data keeps the device's permission state.
    notifier: createNotifier(createAsyncStorage('notifier')),
    fileSharer,
    clipboard,
    links,
    WebPage,
    DateTimePicker,
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appManifest.name, () => Root);
