import { useTextScale } from '@/styles/theme';
import { size } from '@/styles/tokens';
import type { WallClock } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Inline, Stack } from '../ui';
import { FieldError } from './Field';
import { PickerField } from './PickerField';
import type { ErrorTarget } from './useErrorTarget';

interface Props {
    /** Either half is empty while it is incomplete. */
    value: WallClock;
    onChange: (value: WallClock) => void;
    error?: string;
    ref?: ErrorTarget;
    max?: string;
}

/** A date and a time, side by side where they fit. */
export function MomentField({
    value,
    onChange,
    error,
    max,
    ref,
}: Props): ReactNode {
    const { t } = useTranslation();
    const half = {
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: size.control * 3 * useTextScale(),
    };
    return (
        <Stack gap="xs">
            <Inline wrap>
                <View style={half}>
                    <PickerField
                        ref={ref}
                        mode="date"
                        label={t('common.date')}
                        value={value.date}
                        max={max}
                        onChange={(date) => onChange({ ...value, date })}
                    />
                </View>
                <View style={half}>
                    <PickerField
                        mode="time"
                        label={t('common.time')}
                        value={value.time}
                        onChange={(time) => onChange({ ...value, time })}
                    />
                </View>
            </Inline>
            <FieldError error={error} />
        </Stack>
    );
}
