import {
    Chips,
    Row,
    RowGroup,
    Section,
    Stack,
    SwitchRow,
} from '@/components/ui';
import { usePreferences } from '@/stores/preferences';
import { space } from '@/styles/tokens';
import type { Language } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function DisplaySection(): ReactNode {
    const { t } = useTranslation();
    const { language, largeText } = usePreferences();
    return (
        <Section title={t('settings.display')}>
            <RowGroup>
                <Stack gap="xs" style={styles.language}>
                    <Row
                        icon="language"
                        tone="info"
                        title={t('settings.language')}
                    />
                    <Chips<Language | null>
                        label={t('settings.language')}
                        options={[
                            {
                                value: 'zh-TW',
                                label: t('settings.languages.zh-TW'),
                            },
                            { value: 'en', label: t('settings.languages.en') },
                            {
                                value: null,
                                label: t('settings.languages.phone'),
                            },
                        ]}
                        value={language}
                        onChange={(chosen) =>
                            usePreferences.setState({ language: chosen })
                        }
                    />
                </Stack>
                <SwitchRow
                    icon="text"
                    title={t('settings.largeText')}
                    value={largeText}
                    onChange={(on) =>
                        usePreferences.setState({ largeText: on })
                    }
                />
            </RowGroup>
        </Section>
    );
}

const styles = StyleSheet.create({ language: { paddingBottom: space.lg } });
