import { Icon, Inline, Stack, Text, Touchable } from '@/components/ui';
import {
    doneText,
    markDosesNow,
    takenText,
    type ShownDose,
} from '@/features/medications';
import { useRecordOwner } from '@/features/records';
import { memoByValue } from '@/lib/memoByValue';
import { createStyles, useTextScale } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import type { DoseMark } from '@medication-reminder/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DoseFace } from './DoseFace';
import { MarkButton } from './MarkButton';
import { STATE_LOOKS } from './stateLooks';
import { SwipeToMark } from './SwipeToMark';

interface Props {
    dose: ShownDose;
    /** Opens the dose's sheet. Left out, the row only shows. */
    onOpen?: (doses: ShownDose[]) => void;
    /** It has buttons, until it is recorded. */
    markable?: boolean;
    /** In a short list Skip has a button too. Otherwise it is a swipe, or in the sheet. */
    roomy?: boolean;
    /** Its button is the screen's main one. */
    main?: boolean;
    large?: boolean;
}

export const DoseRow = memoByValue(function DoseRow({
    dose,
    onOpen,
    markable,
    roomy,
    main,
    large,
}: Props): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const scale = useTextScale();
    const room = (targets: number): object => ({
        flexBasis: size.target * targets * scale,
    });
    // Buttons and state get the same room, so that marking moves no other row under the finger.
    const face = [styles.face, room(3.4)];
    const end = [styles.end, room(roomy ? 3.4 : 1.6)];

    if (onOpen && markable) {
        const propsFor = (
            status: DoseMark,
            action: string,
        ): ComponentProps<typeof MarkButton> => ({
            compact: true,
            label: action,
            'aria-label': t('medications.mark.named', {
                action,
                subject: dose.name,
            }),
            doses: [dose],
            status,
        });
        return (
            <SwipeToMark
                verb={dose.verb}
                onMark={(status) => markDosesNow([dose], status)}
            >
                <Inline wrap gap="sm" style={styles.row}>
                    <Touchable style={face} onPress={() => onOpen([dose])}>
                        <DoseFace dose={dose} large={large} />
                    </Touchable>
                    <Inline wrap gap="sm" style={end}>
                        {roomy && (
                            <MarkButton
                                variant="outline"
                                style={styles.skip}
                                {...propsFor(
                                    'skipped',
                                    t('medications.mark.skipped'),
                                )}
                            />
                        )}
                        <MarkButton
                            variant={main ? 'primary' : 'tinted'}
                            style={styles.taken}
                            {...propsFor('taken', doneText(dose.verb))}
                        />
                    </Inline>
                </Inline>
            </SwipeToMark>
        );
    }

    const row = (
        <Inline wrap gap="sm" style={styles.row}>
            <View style={face}>
                <DoseFace dose={dose} large={large} />
            </View>
            <Inline style={end}>
                <State dose={dose} stacked={!roomy} />
            </Inline>
        </Inline>
    );
    return onOpen ? (
        <Touchable onPress={() => onOpen([dose])}>{row}</Touchable>
    ) : (
        row
    );
});

function State({
    dose,
    stacked,
}: {
    dose: ShownDose;
    stacked: boolean;
}): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { timeZone } = useRecordOwner();
    const { tone, icon } = STATE_LOOKS[dose.state];
    const Layout = stacked ? Stack : Inline;
    return (
        <Layout gap="xs" style={[styles.state, stacked && styles.stacked]}>
            <Icon
                name={icon}
                color={tone}
                size={stacked ? size.smallIcon : size.icon}
            />
            <Text
                center
                variant={stacked ? 'caption' : 'rowTitle'}
                color={tone}
            >
                {dose.state === 'taken'
                    ? takenText(dose, dose.verb, timeZone)
                    : t(`medications.state.${dose.state}`)}
            </Text>
        </Layout>
    );
}

const useStyles = createStyles((colors) => ({
    row: {
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        backgroundColor: colors.card,
    },
    // On one line the name takes the spare room; on two the buttons do.
    face: {
        flexGrow: 1000,
        flexShrink: 1,
        minHeight: size.target,
        justifyContent: 'center',
    },
    end: { flexGrow: 1, flexShrink: 1, minHeight: size.control },
    skip: { flexGrow: 1 },
    taken: { flexGrow: 2, paddingHorizontal: 0 },
    state: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    stacked: { rowGap: 0 },
}));
