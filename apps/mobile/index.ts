// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import './src/lib/configureZod';

import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { launch } from './src/launch';

launch();
registerRootComponent(App);
