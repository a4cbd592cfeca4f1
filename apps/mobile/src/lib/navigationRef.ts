import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigation for code that sits outside any screen. */
export const navigationRef = createNavigationContainerRef();

export const openSignIn = (): void => navigationRef.navigate('SignIn');
