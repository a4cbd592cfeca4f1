import type { IconName } from '@/components/ui';
import type { Tone } from '@/styles/tokens';
import type { ReadingMark, VitalType } from '@medication-reminder/core';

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

export function lookOfMark({ kind, side }: ReadingMark): Look {
    if (kind === 'danger') return { icon: 'warning', tone: 'danger' };
    return {
        icon: side === 'high' ? 'caret-up' : 'caret-down',
        tone: 'warning',
    };
}
