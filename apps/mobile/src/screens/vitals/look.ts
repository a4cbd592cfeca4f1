import type { IconName } from '@/components/ui';
import type { Tone } from '@/styles/tokens';
import type {
    Outside,
    ReadingMark,
    VitalType,
} from '@medication-reminder/core';

interface Look {
    icon: IconName;
    tone: Tone;
}

export const VITAL_LOOKS: Record<VitalType, Look> = {
    bp: { icon: 'speedometer', tone: 'secondary' },
    glucose: { icon: 'water', tone: 'warning' },
    weight: { icon: 'scale', tone: 'success' },
    hr: { icon: 'heart', tone: 'danger' },
    spo2: { icon: 'pulse', tone: 'info' },
};

const OUTSIDE_ICONS: Record<Outside, IconName> = {
    high: 'caret-up',
    low: 'caret-down',
    lowHigh: 'swap-vertical',
    highLow: 'swap-vertical',
};

export function lookOfMark({ kind, side }: ReadingMark): Look {
    if (kind === 'danger') return { icon: 'warning', tone: 'danger' };
    return { icon: OUTSIDE_ICONS[side], tone: 'warning' };
}
