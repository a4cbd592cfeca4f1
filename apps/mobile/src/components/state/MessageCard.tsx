import { openSignIn } from '@/lib/navigationRef';
import { useHasSignInEnded } from '@/stores/session';
import { useColors, useTint } from '@/styles/theme';
import { radius, size, space, type Tone } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
    Button,
    Card,
    IconTile,
    Text,
    type Action,
    type IconName,
} from '../ui';

interface Props {
    /** Left out, a spinner takes its place. */
    icon?: IconName;
    tone?: Tone;
    title: string;
    message?: string;
    action?: Action;
}

/** What a list shows in place of its rows, with what to do next. */
export function MessageCard({
    icon,
    tone,
    title,
    message,
    action,
}: Props): ReactNode {
    const { primary } = useColors();
    const tint = useTint('primary');
    return (
        <Card style={styles.panel}>
            {icon ? (
                <IconTile large icon={icon} tone={tone} />
            ) : (
                <ActivityIndicator
                    aria-label={title}
                    size="large"
                    color={primary}
                    style={[styles.spinner, tint]}
                />
            )}
            <Text
                {...(icon && { role: 'heading', 'aria-level': 2 })}
                variant="panelTitle"
                center
            >
                {title}
            </Text>
            {!!message && (
                <Text color="textSecondary" center>
                    {message}
                </Text>
            )}
            {action && <Button style={styles.action} {...action} />}
        </Card>
    );
}

export function LoadingPanel(): ReactNode {
    return <MessageCard title={useTranslation().t('common.loading')} />;
}

interface FailedProps {
    onRetry: () => void;
    /** What the failure means for the user, and what to do meanwhile. */
    advice?: string;
}

export function FailedPanel({ onRetry, advice }: FailedProps): ReactNode {
    const { t } = useTranslation();
    if (useHasSignInEnded())
        return (
            <MessageCard
                icon="key"
                tone="warning"
                title={t('common.loadFailed')}
                message={t('common.errors.signed_out')}
                action={{
                    label: t('account.signIn.submit'),
                    onPress: openSignIn,
                }}
            />
        );
    return (
        <MessageCard
            icon="cloud-offline"
            tone="warning"
            title={t('common.loadFailed')}
            message={advice ?? t('common.loadFailedHelp')}
            action={{ label: t('common.retry'), onPress: onRetry }}
        />
    );
}

const styles = StyleSheet.create({
    panel: {
        alignItems: 'center',
        padding: space.xxl,
        borderRadius: radius.group,
    },
    spinner: {
        width: size.largeTile,
        height: size.largeTile,
        borderRadius: radius.sheet,
        borderWidth: size.hairline,
    },
    action: { alignSelf: 'stretch', marginTop: space.xs },
});
