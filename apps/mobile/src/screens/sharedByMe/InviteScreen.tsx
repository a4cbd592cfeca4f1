import { TextField } from '@/components/form';
import {
    Button,
    CheckRow,
    Headline,
    Notice,
    RowGroup,
    Screen,
    Stack,
} from '@/components/ui';
import { useCreateInvite, type Change } from '@/features/sharedByMe/mutations';
import { scopeName, scopeTile } from '@/features/sharedByMe/scopes';
import { errorText, reasonText } from '@/i18n/reasons';
import { toggled } from '@/lib/toggled';
import {
    LIMITS,
    SCOPES,
    type InviteInput,
    type NewInvite,
    type Scope,
} from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InviteCode } from './InviteCode';

export function InviteScreen(): ReactNode {
    const create = useCreateInvite();
    return create.data ? (
        <InviteCode invite={create.data} />
    ) : (
        <ScopeChoice create={create} />
    );
}

function ScopeChoice({
    create,
}: {
    create: Change<InviteInput, NewInvite>;
}): ReactNode {
    const { t } = useTranslation();
    const [scopes, setScopes] = useState<Scope[]>([]);
    const [label, setLabel] = useState('');
    const [error, setError] = useState<string>();
    const choose = (scope: Scope): void => {
        setError(undefined);
        setScopes(toggled(scopes, scope));
    };
    const submit = (): void => {
        if (scopes.length === 0)
            return setError(reasonText('no_scope', 'sharing'));
        create.mutate(
            { scopes, label },
            {
                onError: (failure) => setError(errorText(failure, 'sharing')),
            },
        );
    };
    return (
        <Screen
            title={t('sharing.invite.title')}
            footer={
                <Stack gap="sm">
                    {!!error && <Notice tone="danger" message={error} />}
                    <Button
                        label={t('sharing.invite.create')}
                        busy={create.isPending}
                        onPress={submit}
                    />
                </Stack>
            }
        >
            <Headline
                level={2}
                lead={t('sharing.invite.question')}
                message={t('sharing.invite.pastToo')}
            />
            <RowGroup>
                {SCOPES.map((scope) => (
                    <CheckRow
                        key={scope}
                        {...scopeTile(scope)}
                        title={scopeName(scope)}
                        detail={t(`sharing.scopeHelp.${scope}`)}
                        value={scopes.includes(scope)}
                        onChange={() => choose(scope)}
                    />
                ))}
            </RowGroup>
            <TextField
                label={t('sharing.invite.label')}
                hint={t('sharing.invite.labelHint')}
                maxLength={LIMITS.nameLength}
                value={label}
                onChangeText={setLabel}
            />
            <Notice
                tone="primary"
                icon="shield-checkmark"
                message={t('sharing.invite.never')}
            />
        </Screen>
    );
}
