import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './components/AppearanceProvider';
import { CrashBoundary } from './components/CrashBoundary';
import { DialogHost, ToastHost } from './components/ui';
import { KeyboardProvider } from './components/ui/keyboardViews';
import { DragRoot } from './device/drag';
import { setPageLanguage } from './device/language';
import { useLanguage } from './i18n';
import { queryClient } from './lib/queryClient';
import { LockCover } from './navigation/LockCover';
import { Navigation } from './navigation/Navigation';
import { useSession } from './stores/session';
import { createStyles } from './styles/theme';
import { size } from './styles/tokens';

export function App(): ReactNode {
    return (
        <SafeAreaProvider>
            <QueryClientProvider client={queryClient}>
                <AppearanceProvider>
                    {/* Preloading would flash a keyboard at launch. */}
                    <KeyboardProvider preload={false}>
                        <Frame />
                    </KeyboardProvider>
                </AppearanceProvider>
            </QueryClientProvider>
        </SafeAreaProvider>
    );
}

function Frame(): ReactNode {
    const styles = useStyles();
    const restored = useSession((session) => session.restored);
    const language = useLanguage();
    useEffect(() => setPageLanguage(language), [language]);
    return (
        <DragRoot style={styles.page}>
            <StatusBar />
            <View role="main" style={styles.column}>
                <LockCover>
                    <CrashBoundary>{restored && <Navigation />}</CrashBoundary>
                </LockCover>
                <DialogHost />
                <ToastHost />
            </View>
        </DragRoot>
    );
}

const useStyles = createStyles((colors) => ({
    page: { flex: 1, backgroundColor: colors.track },
    column: {
        flex: 1,
        width: '100%',
        maxWidth: size.column,
        alignSelf: 'center',
        backgroundColor: colors.page,
    },
}));
