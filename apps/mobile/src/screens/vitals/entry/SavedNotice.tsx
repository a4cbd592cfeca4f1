import { Notice, ProgressBar, Text } from '@/components/ui';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { tapLightly } from '@/device/haptics';
import type { SavedValue } from '@/features/vitals/useVitalForm';
import { listText } from '@/i18n/lists';
import {
    HOME_WEEK,
    SECOND,
    VITALS,
    type VitalType,
} from '@medication-reminder/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    type: VitalType;
    saved: SavedValue[];
}

/** What was saved while the form stayed open for another reading. */
export function SavedNotice({ type, saved }: Props): ReactNode {
    const { t } = useTranslation();
    const value = listText(saved.map(({ text }) => text));
    const since = VITALS[type].homeWeek && saved.at(-1)?.at;
    return (
        <Notice
            tone="success"
            icon="checkmark-circle"
            title={t('vitals.form.saved', { value })}
        >
            {!!since && <Rest since={since} />}
        </Notice>
    );
}

/** Counts by the clock, so a screen that went dark loses nothing. It blocks no typing. */
function Rest({ since }: { since: number }): ReactNode {
    const { t } = useTranslation();
    const [now, setNow] = useState(Date.now);
    const seconds = Math.ceil((since + HOME_WEEK.rest - now) / SECOND);
    const isOver = seconds <= 0;
    useEffect(() => {
        if (isOver) return void tapLightly();
        const timer = setInterval(() => setNow(Date.now()), SECOND);
        return () => clearInterval(timer);
    }, [isOver]);

    const message = t(
        isOver ? 'vitals.form.restOver' : 'vitals.medical.secondReading',
    );
    useAnnouncement(message);
    const left = t('vitals.form.seconds', { seconds: Math.max(0, seconds) });
    return (
        <>
            <Text aria-live="polite" variant={isOver ? 'rowTitle' : 'body'}>
                {message}
            </Text>
            <Text variant="figure">{left}</Text>
            <ProgressBar
                label={left}
                share={1 - (seconds * SECOND) / HOME_WEEK.rest}
                color="success"
            />
        </>
    );
}
