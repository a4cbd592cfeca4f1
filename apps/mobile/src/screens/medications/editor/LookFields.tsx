import { Field } from '@/components/form';
import { Inline, Text, Touchable } from '@/components/ui';
import type { Recognisable } from '@/features/medications/outlines';
import { createStyles, useTextScale } from '@/styles/theme';
import { radius, size, space } from '@/styles/tokens';
import { PILL_COLORS, PILL_SHAPES, type Look } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineTile } from '../MedicineTile';

interface Props {
    medicine: Recognisable;
    onChange: (look: Look | null) => void;
}

/** Each choice is drawn as the medicine would then look. */
export function LookFields({ medicine, onChange }: Props): ReactNode {
    const { t } = useTranslation();
    const { shape = null, color = null } = medicine.look ?? {};
    const unsaid = t('planEditor.about.unsaid');
    const choice = (
        label: string,
        selected: boolean,
        look: Look | null,
    ): ReactNode => (
        <Choice
            key={label}
            label={label}
            selected={selected}
            medicine={{ ...medicine, look }}
            onPress={() => onChange(look)}
        />
    );
    const field = (label: string, choices: ReactNode[]): ReactNode => (
        <Field label={label}>
            <Inline wrap gap="xs" role="radiogroup" aria-label={label}>
                {choices}
            </Inline>
        </Field>
    );
    return (
        <>
            {field(t('planEditor.about.color'), [
                choice(unsaid, !color, null),
                ...PILL_COLORS.map((each) =>
                    choice(t(`dosing.colors.${each}`), each === color, {
                        shape,
                        color: each,
                    }),
                ),
            ])}
            {color &&
                field(t('planEditor.about.shape'), [
                    choice(unsaid, !shape, { shape: null, color }),
                    ...PILL_SHAPES.map((each) =>
                        choice(t(`dosing.shapes.${each}`), each === shape, {
                            shape: each,
                            color,
                        }),
                    ),
                ])}
        </>
    );
}

interface ChoiceProps {
    label: string;
    selected: boolean;
    medicine: Recognisable;
    onPress: () => void;
}

function Choice({
    label,
    selected,
    medicine,
    onPress,
}: ChoiceProps): ReactNode {
    const styles = useStyles();
    const width = size.largeTile * useTextScale();
    return (
        <Touchable
            role="radio"
            aria-checked={selected}
            style={[styles.choice, { width }, selected && styles.selected]}
            onPress={onPress}
        >
            <MedicineTile medicine={medicine} />
            <Text
                center
                variant={selected ? 'label' : 'detail'}
                color={selected ? 'primary' : 'textSecondary'}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createStyles((colors) => ({
    choice: {
        alignSelf: 'stretch',
        alignItems: 'center',
        gap: space.xxs,
        paddingVertical: space.xs,
        borderRadius: radius.row,
        borderWidth: size.line,
        borderColor: 'transparent',
    },
    selected: { borderColor: colors.primary },
}));
