import { TextField } from '@/components/form';
import { Button, Card, showToast } from '@/components/ui';
import { keepCallNumber } from '@/features/sharedWithMe/callNumbers';
import type { Share } from '@/features/sharedWithMe/shares';
import { reasonText } from '@/i18n/reasons';
import { readPhoneNumber } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    share: Share;
    text: string;
    onChange: (text: string) => void;
}

export function CallNumberForm({ share, text, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const [error, setError] = useState<string>();
    const save = (): void => {
        const number = text.trim() ? readPhoneNumber(text) : undefined;
        if (number === null) return setError(t('family.call.invalid'));
        keepCallNumber(share.grantId, number).then(
            () => showToast(t('common.saved')),
            () => setError(reasonText('not_saved')),
        );
    };
    return (
        <Card>
            <TextField
                label={t('family.call.number')}
                hint={t('family.call.hint')}
                error={error}
                icon="call-outline"
                inputMode="tel"
                autoComplete="off"
                value={text}
                onChangeText={(typed) => {
                    setError(undefined);
                    onChange(typed);
                }}
                onSubmitEditing={save}
            />
            <Button compact label={t('family.call.save')} onPress={save} />
        </Card>
    );
}
