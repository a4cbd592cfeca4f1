import { CodeField } from '@/components/form';
import { Button, Headline, IconTile, Screen, showToast } from '@/components/ui';
import {
    useAnswerCode,
    useSendCode,
    type SentCode,
} from '@/features/account/useAuth';
import { errorText } from '@/i18n/reasons';
import { CODE_LENGTH } from '@medication-reminder/core';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Refusal } from './Refusal';

interface Props {
    first: SentCode;
    onBack: () => void;
}

export function CodeStep({ first, onBack }: Props): ReactNode {
    const { t } = useTranslation();
    const [sent, setSent] = useState(first);
    const [code, setCode] = useState('');
    const answer = useAnswerCode(sent);
    const resend = useSendCode();
    // Going back, by any means, returns to the form with what was typed.
    usePreventRemove(true, onBack);

    function type(typed: string): void {
        const digits = typed
            .normalize('NFKC')
            .replace(/\D/g, '')
            .slice(0, CODE_LENGTH);
        if (digits === code) return;
        setCode(digits);
        if (digits.length === CODE_LENGTH) answer.mutate(digits);
        else answer.reset();
    }

    function sendAgain(): void {
        resend.mutate(sent, {
            onSuccess: (fresh) => {
                setSent(fresh);
                type('');
                showToast(t('account.code.sentAgain'));
            },
        });
    }

    return (
        <Screen title="" gutter="xxl">
            <Headline
                lead={t('account.code.title')}
                message={t('account.code.help', {
                    identifier: sent.identifier,
                })}
            >
                <IconTile large icon="chatbubble-ellipses" />
            </Headline>
            <CodeField
                autoFocus
                label={t('account.code.label')}
                length={CODE_LENGTH}
                value={code}
                onChangeText={type}
                inputMode="numeric"
                autoComplete="one-time-code"
                error={
                    answer.error
                        ? errorText(answer.error, 'account')
                        : undefined
                }
            />
            <Refusal error={resend.error} />
            <Button
                label={t('common.continue')}
                disabled={code.length < CODE_LENGTH}
                busy={answer.isPending}
                onPress={() => answer.mutate(code)}
            />
            <Button
                variant="outline"
                label={t('account.code.sendAgain')}
                busy={resend.isPending}
                onPress={sendAgain}
            />
            <Button
                variant="plain"
                label={t('account.code.change')}
                onPress={onBack}
            />
        </Screen>
    );
}
