// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import './src/lib/configureZod';

import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { launch } from './src/startup/launch';

function start(): void {
    launch();
    registerRootComponent(App);
}

// Expo throws and catches an error as it loads. Under the script's top level,
// that makes Chromium parse the whole script again if a debugger is attached.
if (process.env.EXPO_OS === 'web') queueMicrotask(start);
else start();
