import { SaveButton, TextField } from '@/components/form';
import { WhenLoaded } from '@/components/state';
import { Card, Inline, Notice, Screen, Text } from '@/components/ui';
import { useRecords } from '@/features/records';
import {
    useTargetForm,
    type TargetFormState,
} from '@/features/vitals/useTargetForm';
import {
    refusalText,
    seriesName,
    targetsText,
    vitalName,
} from '@/features/vitals/words';
import { useTextScale } from '@/styles/theme';
import { size } from '@/styles/tokens';
import {
    contextsOf,
    LIMITS_OF_FIELD,
    measuresOf,
    offeredTarget,
    VITAL_TYPES,
    VITALS,
    type Side,
    type VitalField,
    type VitalTarget,
    type VitalType,
} from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function VitalTargetScreen({
    route,
}: StaticScreenProps<{ type: VitalType }>): ReactNode {
    const { t } = useTranslation();
    const { rows, status, retry } = useRecords('vital-targets');
    const type =
        VITAL_TYPES.find((known) => known === route.params?.type) ?? 'bp';
    const title = t('vitals.target.screenTitle', { name: vitalName(type) });
    // Saving over targets that have not loaded would erase them.
    if (status === 'ready')
        return <TargetForm title={title} type={type} targets={rows} />;
    return (
        <Screen title={title}>
            <WhenLoaded status={status} retry={retry} />
        </Screen>
    );
}

interface FormProps {
    title: string;
    type: VitalType;
    targets: VitalTarget[];
}

function TargetForm({ title, type, targets }: FormProps): ReactNode {
    const { t } = useTranslation();
    const { form, failure, fillOffered, save } = useTargetForm(type, targets);
    const offered = targetsText(type, (context) =>
        offeredTarget(type, context),
    );
    return (
        <Screen
            title={title}
            footer={
                <>
                    {failure && <Notice tone="danger" message={failure} />}
                    <SaveButton control={form.control} onPress={save} />
                </>
            }
        >
            <Text>{t('vitals.medical.ownTarget')}</Text>
            {!!offered && (
                <Notice
                    message={t('vitals.medical.offered', { values: offered })}
                    action={{
                        label: t('vitals.target.offer'),
                        onPress: fillOffered,
                    }}
                />
            )}
            {contextsOf(type).flatMap((context, index) =>
                measuresOf(type).map(([field]) => {
                    const name = seriesName(type, field, context);
                    const limit = { type, field, index, control: form.control };
                    return (
                        <Card key={name} aria-label={name}>
                            <Text
                                role="heading"
                                aria-level={2}
                                variant="section"
                            >
                                {`${name} (${VITALS[type].unit})`}
                            </Text>
                            <Inline wrap style={styles.limits}>
                                <LimitField side="low" {...limit} />
                                <LimitField side="high" {...limit} />
                            </Inline>
                        </Card>
                    );
                }),
            )}
            <Text variant="detail">{t('vitals.target.emptyHelp')}</Text>
        </Screen>
    );
}

interface LimitProps {
    type: VitalType;
    field: VitalField;
    side: Side;
    /** The place of the target's context among the type's. */
    index: number;
    control: TargetFormState['control'];
}

function LimitField({
    type,
    field,
    side,
    index,
    control,
}: LimitProps): ReactNode {
    const { t } = useTranslation();
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({
        control,
        name: `targets.${index}.${LIMITS_OF_FIELD[field][side]}`,
        rules: { deps: ['targets'] },
    });
    const { decimals, targetExcludesHigh } = VITALS[type];
    const word = side === 'high' && targetExcludesHigh ? 'under' : side;
    const flexBasis = size.control * 2 * useTextScale();
    return (
        <View style={[styles.limit, { flexBasis }]}>
            <TextField
                large
                ref={ref}
                label={t(`vitals.target.${word}`)}
                inputMode={decimals > 0 ? 'decimal' : 'numeric'}
                value={value}
                error={error && refusalText(type, field, error.message ?? '')}
                onChangeText={onChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    limits: { alignItems: 'flex-start' },
    limit: { flexGrow: 1, flexShrink: 1 },
});
