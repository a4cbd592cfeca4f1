import {
    Button,
    Card,
    IconButton,
    IconTile,
    Inline,
    Stack,
    Text,
} from '@/components/ui';
import { asPart } from '@/device/focus';
import {
    answerPrompt,
    closePrompt,
    DOSE_BUTTONS,
    type ReminderEvent,
} from '@/features/reminders';
import { createStyles } from '@/styles/theme';
import { shadow, space } from '@/styles/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

/** A browser's notification has no buttons, so the page shows this as well. */
export function ReminderPrompt({
    prompt,
}: {
    prompt: ReminderEvent;
}): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    return (
        <Card
            {...asPart('floating')}
            aria-label={t('reminders.prompt.label')}
            style={styles.card}
        >
            <ScrollView tabIndex={0}>
                <Stack role="alert" gap="sm">
                    <Inline>
                        <IconTile icon="alarm" tone="warning" />
                        <Text variant="panelTitle" style={styles.title}>
                            {prompt.title}
                        </Text>
                        <IconButton
                            bare
                            icon="close"
                            label={t('common.close')}
                            onPress={() => closePrompt(prompt)}
                        />
                    </Inline>
                    <Text>{prompt.body}</Text>
                </Stack>
            </ScrollView>
            <Inline wrap gap="sm">
                {prompt.doseIds.length === 0 ? (
                    <Button
                        grow
                        label={t('reminders.prompt.view')}
                        onPress={() => answerPrompt(prompt, 'open')}
                    />
                ) : (
                    DOSE_BUTTONS.map((choice) => (
                        <Button
                            key={choice}
                            grow
                            compact={choice !== 'taken'}
                            variant={choice === 'taken' ? 'primary' : 'outline'}
                            style={choice === 'taken' && styles.wholeLine}
                            label={t(`reminders.buttons.${choice}`)}
                            onPress={() => answerPrompt(prompt, choice)}
                        />
                    ))
                )}
            </Inline>
        </Card>
    );
}

const useStyles = createStyles((colors) => ({
    card: {
        position: 'absolute',
        top: space.sm,
        left: space.sm,
        right: space.sm,
        maxHeight: '85%',
        borderColor: colors.primary,
        boxShadow: shadow.raised,
    },
    title: { flex: 1 },
    wholeLine: { flexBasis: '100%' },
}));
