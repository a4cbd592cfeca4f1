import {
    Card,
    Divider,
    IconTile,
    Notice,
    Row,
    Screen,
    Stack,
    Text,
} from '@/components/ui';
import { hoursText } from '@/features/hotline/useHotline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CallButton } from './CallButton';
import { HotlineStatus } from './HotlineStatus';

export function HotlineScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen title={t('hotline.title')} footer={<CallButton />}>
            <Card>
                <Stack style={styles.head}>
                    <IconTile large icon="headset" />
                    <Text variant="panelTitle" center>
                        {t('hotline.pitch')}
                    </Text>
                    <HotlineStatus />
                </Stack>
                <Divider />
                <Row
                    flush
                    icon="calendar"
                    tone="secondary"
                    title={hoursText('\n')}
                    detail={t('hotline.weekdays')}
                />
                <Text variant="detail">{t('hotline.holidays')}</Text>
            </Card>
            <Notice tone="warning" message={t('hotline.emergency')} />
        </Screen>
    );
}

const styles = StyleSheet.create({ head: { alignItems: 'center' } });
