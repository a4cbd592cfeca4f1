import { useIsCramped, useTint } from '@/styles/theme';
import { radius, size, space, type Tone } from '@/styles/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './Section';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props extends PropsWithChildren {
    tone?: Tone;
    icon?: IconName;
    title?: string;
    message?: string;
    action?: Action;
}

/** A tinted banner. One in the danger tone is read out as it appears. */
export function Notice({
    tone = 'info',
    icon,
    title,
    message,
    action,
    children,
}: Props): ReactNode {
    const tint = useTint(tone);
    const cramped = useIsCramped();
    const urgent = tone === 'danger';
    useAnnouncement(urgent ? (title ?? message) : undefined);
    return (
        <Stack style={[styles.notice, tint]}>
            <Stack
                role={urgent ? 'alert' : undefined}
                gap="sm"
                style={!cramped && styles.head}
            >
                <Icon
                    name={
                        icon ??
                        (urgent || tone === 'warning'
                            ? 'alert-circle'
                            : 'information-circle')
                    }
                    color={tone}
                />
                <Stack gap="xxs" fill={!cramped}>
                    {!!title && <Text variant="rowTitle">{title}</Text>}
                    {!!message && <Text>{message}</Text>}
                </Stack>
            </Stack>
            {children}
            {action && <Button variant="outline" compact {...action} />}
        </Stack>
    );
}

const styles = StyleSheet.create({
    notice: {
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderRadius: radius.card,
        borderWidth: size.border,
    },
    head: { flexDirection: 'row', alignItems: 'flex-start' },
});
