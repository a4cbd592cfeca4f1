import './withoutEval';

import { Admin, Resource } from 'react-admin';
import { createRoot } from 'react-dom/client';
import { articlePages } from './articles';
import { authProvider } from './authProvider';
import { conditionPages, medicinePages } from './catalog';
import { dataProvider } from './dataProvider';
import { i18nProvider } from './i18n';
import { partnerPages } from './partners';
import { SignInPage } from './SignInPage';
import { theme } from './theme';

createRoot(document.getElementById('root')!).render(
    <Admin
        disableTelemetry
        requireAuth
        authProvider={authProvider}
        dataProvider={dataProvider}
        i18nProvider={i18nProvider}
        loginPage={SignInPage}
        theme={theme}
        darkTheme={null}
    >
        <Resource name="articles" {...articlePages} />
        <Resource name="partner-services" {...partnerPages} />
        <Resource name="medicines" {...medicinePages} />
        <Resource name="conditions" {...conditionPages} />
    </Admin>,
);
