import { Button, Stack, Text } from '@/components/ui';
import { numberText, useHotline } from '@/features/hotline/useHotline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Opens the dialer, after a warning outside service hours. Needs no account. */
export function CallButton(): ReactNode {
    const { t } = useTranslation();
    const { config, isLoading, call } = useHotline();
    return (
        <Stack gap="sm">
            <Button
                icon="call"
                label={t('hotline.call')}
                busy={isLoading}
                onPress={call}
            />
            {config && (
                <Text variant="detail" center selectable>
                    {numberText(config)}
                </Text>
            )}
        </Stack>
    );
}
