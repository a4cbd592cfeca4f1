import './withoutEval';

import {
    Admin,
    defaultLightTheme,
    LoginWithEmail,
    Resource,
} from 'react-admin';
import { createRoot } from 'react-dom/client';
import { articlePages } from './articles';
import { authProvider } from './authProvider';
import { conditionPages, medicinePages } from './catalog';
import { dataProvider } from './dataProvider';
import { partnerPages } from './partners';

const TEAL = { main: '#0F6E56' };

const theme = {
    ...defaultLightTheme,
    palette: {
        primary: TEAL,
        secondary: TEAL,
        background: { default: '#F8FAFC' },
    },
    typography: { fontFamily: 'system-ui, sans-serif' },
};

createRoot(document.getElementById('root')!).render(
    <Admin
        disableTelemetry
        requireAuth
        authProvider={authProvider}
        dataProvider={dataProvider}
        loginPage={<LoginWithEmail sx={{ background: TEAL.main }} />}
        theme={theme}
        darkTheme={null}
    >
        <Resource name="articles" {...articlePages} />
        <Resource name="partner-services" {...partnerPages} />
        <Resource name="medicines" {...medicinePages} />
        <Resource name="conditions" {...conditionPages} />
    </Admin>,
);
