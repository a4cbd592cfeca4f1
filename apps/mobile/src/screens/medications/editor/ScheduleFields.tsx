import { Text } from '@/components/ui';
import { endOf } from '@/features/medications/form/updates';
import { hasTimes } from '@/features/medications/form/values';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ZoneNote } from '../ZoneNote';
import { EndFields, StartFields } from './DateFields';
import { DayFields, HourlyFields } from './DayFields';
import { DoseFields } from './DoseFields';
import { useDraft } from './draft';
import { LimitFields } from './LimitFields';
import { PatternField } from './PatternField';
import { TimesField } from './TimesField';

export function ScheduleFields({
    timeZone,
}: {
    timeZone: string | undefined;
}): ReactNode {
    const { t } = useTranslation();
    const { values } = useDraft();
    const { pattern, afterLastStep } = values;
    const endsByItself =
        pattern === 'taper' &&
        afterLastStep === 'stop' &&
        endOf(values) === 'never';
    return (
        <>
            <PatternField />
            <DayFields />
            {hasTimes(values) && <TimesField />}
            {pattern === 'hourly' && <HourlyFields />}
            {pattern === 'asNeeded' && (
                <Text color="textSecondary">
                    {t('medications.editor.asNeededHelp')}
                </Text>
            )}
            {timeZone && <ZoneNote timeZone={timeZone} />}
            <DoseFields />
            {pattern === 'asNeeded' && <LimitFields />}
            <StartFields />
            {!endsByItself && <EndFields />}
        </>
    );
}
