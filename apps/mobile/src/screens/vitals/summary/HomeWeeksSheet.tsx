import { PickerField } from '@/components/form';
import { WhenLoaded } from '@/components/state';
import { Button, Row, RowGroup, Sheet } from '@/components/ui';
import { useToday } from '@/features/clock/ownerClock';
import { meansText, progressText } from '@/features/vitals/homeWeekWords';
import { useHomeWeeks } from '@/features/vitals/useHomeWeeks';
import { formatSpan } from '@/i18n/dates';
import { reasonText } from '@/i18n/reasons';
import { dateSchema, YEAR_DAYS } from '@medication-reminder/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    first: string | undefined;
    onChoose: (first: string) => void;
    onClose: () => void;
}

/** The year's weeks side by side, and a date for any other. */
export function HomeWeeksSheet({ first, onChoose, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const today = useToday();
    const { weeks, ...load } = useHomeWeeks(YEAR_DAYS);
    const [typed, setTyped] = useState(first ?? today);
    const [reason, setReason] = useState<string>();

    function choose(date: string): void {
        const refusal = dateSchema.safeParse(date).error?.issues[0]?.message;
        if (refusal || date > today) return setReason(refusal ?? 'in_future');
        onChoose(date);
        onClose();
    }

    return (
        <Sheet title={t('vitals.homeWeek.others')} onClose={onClose}>
            <PickerField
                mode="date"
                label={t('measuring.form.firstDay')}
                value={typed}
                max={today}
                error={reason && reasonText(reason)}
                onChange={setTyped}
            />
            <Button
                variant="tinted"
                label={t('vitals.homeWeek.show')}
                onPress={() => choose(typed)}
            />
            <WhenLoaded {...load}>
                {weeks.length > 0 && (
                    <RowGroup>
                        {weeks.map((week) => (
                            <Row
                                key={week.first}
                                title={formatSpan(week, today)}
                                detail={`${meansText(week)}\n${progressText(week)}`}
                                onPress={() => choose(week.first)}
                            />
                        ))}
                    </RowGroup>
                )}
            </WhenLoaded>
        </Sheet>
    );
}
