import { ResetPasswordScreen } from '@/screens/account/ResetPasswordScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';

export const welcomeRoutes = {
    Welcome: { screen: WelcomeScreen, linking: 'welcome' },
    SignUp: { screen: SignInScreen, linking: 'sign-up' },
};

export const signInRoutes = {
    SignIn: { screen: SignInScreen, linking: 'sign-in' },
    ResetPassword: { screen: ResetPasswordScreen, linking: 'reset-password' },
};
