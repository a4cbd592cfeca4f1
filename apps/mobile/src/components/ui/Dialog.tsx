import { i18n } from '@/i18n';
import { createStyles, useIsCramped } from '@/styles/theme';
import { radius, shadow, space, type Tone } from '@/styles/tokens';
import { useEffect, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { FormScroll } from './keyboard';
import { Overlay } from './Overlay';
import { Stack } from './Stack';
import { Text } from './Text';

interface Wording {
    title: string;
    message?: string;
    icon?: IconName;
    tone?: Tone;
}

interface Question<Value> extends Wording {
    /** The first is solid and the rest are outlined, unless they say otherwise. */
    choices: { label: string; value: Value; variant?: ButtonVariant }[];
}

interface OpenQuestion extends Question<unknown> {
    answer: (value: unknown) => void;
}

const useDialogs = create<{ queue: OpenQuestion[]; hosts: string[] }>(() => ({
    queue: [],
    hosts: [],
}));

/** Resolves to the chosen value, or to undefined if the dialog is dismissed. */
export function ask<const Value>(
    question: Question<Value>,
): Promise<Value | undefined> {
    return new Promise((resolve) => {
        const open: OpenQuestion = {
            ...question,
            answer: (value) => {
                useDialogs.setState(({ queue }) => ({
                    queue: queue.filter((other) => other !== open),
                }));
                resolve(value as Value | undefined);
            },
        };
        useDialogs.setState(({ queue }) => ({ queue: [...queue, open] }));
    });
}

interface Confirmation extends Wording {
    confirmLabel: string;
    cancelLabel?: string;
    destructive?: boolean;
}

export async function confirm({
    confirmLabel,
    cancelLabel,
    destructive,
    ...wording
}: Confirmation): Promise<boolean> {
    const answer = await ask({
        ...wording,
        choices: [
            {
                label: confirmLabel,
                value: true,
                variant: destructive ? 'danger' : 'primary',
            },
            { label: cancelLabel ?? i18n.t('common.cancel'), value: false },
        ],
    });
    return answer === true;
}

/** One at the root and one in each sheet: iOS shows a modal only from inside the topmost. */
export function DialogHost(): ReactNode {
    const id = useId();
    const styles = useStyles();
    const cramped = useIsCramped();
    const question = useDialogs(({ queue, hosts }) =>
        hosts.at(-1) === id ? queue[0] : undefined,
    );
    useEffect(() => {
        useDialogs.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
        return () =>
            useDialogs.setState(({ hosts }) => ({
                hosts: hosts.filter((host) => host !== id),
            }));
    }, [id]);

    if (!question) return null;
    const { title, message, icon, tone, choices, answer } = question;
    return (
        <Overlay label={title} align="center" onClose={() => answer(undefined)}>
            <View style={[styles.dialog, cramped && styles.wide]}>
                {/* It takes the focus first, so that a second Enter answers nothing. */}
                <FormScroll
                    contentContainerStyle={[
                        styles.body,
                        cramped && styles.tight,
                    ]}
                >
                    {icon && <IconTile icon={icon} tone={tone} />}
                    <Text role="heading" variant="panelTitle">
                        {title}
                    </Text>
                    {!!message && <Text>{message}</Text>}
                    <Stack gap="sm" style={styles.choices}>
                        {choices.map(({ label, value, variant }, index) => (
                            <Button
                                key={label}
                                label={label}
                                variant={
                                    variant ??
                                    (index === 0 ? 'primary' : 'outline')
                                }
                                onPress={() => answer(value)}
                            />
                        ))}
                    </Stack>
                </FormScroll>
            </View>
        </Overlay>
    );
}

const useStyles = createStyles((colors) => ({
    dialog: {
        flexShrink: 1,
        margin: space.xl,
        borderRadius: radius.sheet,
        backgroundColor: colors.card,
        boxShadow: shadow.raised,
    },
    wide: { margin: space.sm },
    body: { padding: space.xxl, gap: space.md },
    tight: { padding: space.lg },
    choices: { marginTop: space.sm },
}));
