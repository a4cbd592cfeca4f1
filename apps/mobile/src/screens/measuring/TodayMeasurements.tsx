import { WhenLoaded } from '@/components/state';
import { Icon, Pill, Row, RowGroup, Section } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import {
    useMeasuringPlans,
    useTodaysMeasurements,
} from '@/features/measuring/useMeasuring';
import { measurementName } from '@/features/measuring/words';
import { withUnit } from '@/features/vitals/words';
import { listText } from '@/i18n/lists';
import { useNow } from '@/lib/useNow';
import { size } from '@/styles/tokens';
import {
    formatVital,
    HOUR,
    type Measurement,
    type MeasuringPlan,
} from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VITAL_LOOKS } from '../vitals/look';

/** Home's checklist of what is to be measured. Nothing without a plan. */
export function TodayMeasurements(): ReactNode {
    // Last night's may still be open.
    const { rows: plans } = useMeasuringPlans(1);
    return plans.length > 0 && <Checklist plans={plans} />;
}

function Checklist({ plans }: { plans: MeasuringPlan[] }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { rows, ...load } = useTodaysMeasurements(plans);
    if (rows.length === 0) return null;
    return (
        <Section
            title={t('measuring.today.title')}
            action={{
                label: t('measuring.today.plans'),
                onPress: () => navigation.navigate('Measuring'),
            }}
        >
            <WhenLoaded {...load}>
                <RowGroup>
                    {rows.map((due) => (
                        <MeasurementRow key={due.id} due={due} />
                    ))}
                </RowGroup>
            </WhenLoaded>
        </Section>
    );
}

type State = 'done' | 'later' | 'open' | 'passed';

/** An early meal still counts, but its row does not invite a reading all morning. */
const MEAL_ROW_OPENS = 2 * HOUR;

function stateOf(
    { around, at, lacks, opens, closes }: Measurement,
    now: Date,
): State {
    if (lacks === 0) return 'done';
    if (+now < (around ? at - MEAL_ROW_OPENS : opens)) return 'later';
    return +now < closes ? 'open' : 'passed';
}

function MeasurementRow({ due }: { due: Measurement }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const state = stateOf(due, useNow());
    const { plan, date, time, around, sitting, readings, lacks } = due;
    const { type } = plan;
    const values = listText(readings.map((one) => formatVital(type, one)));
    const day = date < today ? 'yesterday' : 'tomorrow';
    const details = [
        date === today ? time : `${t(`common.${day}`)} ${time}`,
        values && withUnit(type, values),
        state === 'passed' && !values
            ? t('measuring.today.passed')
            : sitting &&
              lacks > 0 &&
              t('measuring.today.lacks', { count: lacks }),
    ];

    function record(): void {
        navigation.navigate('VitalEntry', {
            type,
            ...around,
            ...(state === 'passed' && { date, time }),
            ...(lacks > 1 && { sitting: sitting ?? undefined }),
        });
    }

    const trailing: Record<State, ReactNode> = {
        done: <Icon name="checkmark-circle" color="success" size={size.tick} />,
        later: null,
        open: <Pill tone="primary" label={t('measuring.today.record')} />,
        passed: <Pill label={t('measuring.today.add')} />,
    };
    return (
        <Row
            {...VITAL_LOOKS[type]}
            title={measurementName(due)}
            detail={details.filter(Boolean).join(' · ')}
            trailing={trailing[state]}
            onPress={
                state === 'open' || state === 'passed' ? record : undefined
            }
        />
    );
}
