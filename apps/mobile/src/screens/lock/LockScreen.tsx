import { Button, IconTile, Notice, Screen, Stack, Text } from '@/components/ui';
import {
    tryUnlock,
    UNLOCK_TRIES,
    useTriesLeft,
} from '@/features/lock/biometrics';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet } from 'react-native';

export function LockScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const askPassword = (): void => navigation.navigate('SignIn');
    const triesLeft = useTriesLeft();
    const { mutate: unlock, isPending } = useMutation({
        mutationFn: tryUnlock,
        onSuccess: (left) => {
            if (left === 0) askPassword();
        },
    });
    useEffect(() => {
        // iOS also starts the app unseen, for its background task.
        if (AppState.currentState !== 'background') unlock();
    }, [unlock]);

    return (
        <Screen
            gutter="xxl"
            footer={
                <>
                    {triesLeft > 0 && (
                        <Button
                            icon="finger-print"
                            label={t('lock.unlock')}
                            busy={isPending}
                            onPress={() => unlock()}
                        />
                    )}
                    <Button
                        variant={triesLeft > 0 ? 'outline' : 'primary'}
                        label={t('lock.usePassword')}
                        onPress={askPassword}
                    />
                </>
            }
        >
            <Stack style={styles.middle}>
                <IconTile large icon="lock-closed" />
                <Text role="heading" variant="title" center>
                    {t('lock.title')}
                </Text>
                <Text color="textSecondary" center>
                    {t('lock.remindersGoOn')}
                </Text>
            </Stack>
            {triesLeft < UNLOCK_TRIES && (
                <Notice
                    tone="danger"
                    message={
                        triesLeft > 0
                            ? t('lock.triesLeft', { count: triesLeft })
                            : t('lock.passwordNeeded')
                    }
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
