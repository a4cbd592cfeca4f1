import { Button, IconTile, Notice, Screen, Stack, Text } from '@/components/ui';
import {
    tryUnlock,
    UNLOCK_TRIES,
    useTriesLeft,
} from '@/features/lock/biometrics';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet } from 'react-native';

interface Props {
    /** Whether to ask for a face or fingerprint without waiting for a press. */
    atOnce: boolean;
    askPassword: () => void;
}

export function LockPanel({ atOnce, askPassword }: Props): ReactNode {
    const { t } = useTranslation();
    const triesLeft = useTriesLeft();
    const { mutate: unlock, isPending } = useMutation({
        mutationFn: tryUnlock,
        onSuccess: (left) => {
            if (left === 0) askPassword();
        },
    });
    useEffect(() => {
        // iOS also starts the app unseen, for its background task.
        if (atOnce && AppState.currentState !== 'background') unlock();
    }, [atOnce, unlock]);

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
