import { WelcomeScreen } from '@/screens/account/WelcomeScreen';

export const accountRoutes = {
    Welcome: { screen: WelcomeScreen, linking: 'welcome' },
};
