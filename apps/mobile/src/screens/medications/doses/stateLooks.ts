import type { IconName } from '@/components/ui';
import type { Tone } from '@/styles/tokens';
import type { DoseState } from '@medication-reminder/core';

export const STATE_LOOKS: Record<DoseState, { tone: Tone; icon: IconName }> = {
    upcoming: { tone: 'neutral', icon: 'time-outline' },
    overdue: { tone: 'warning', icon: 'alarm' },
    missed: { tone: 'danger', icon: 'close-circle' },
    taken: { tone: 'success', icon: 'checkmark-circle' },
    skipped: { tone: 'neutral', icon: 'remove-circle' },
    recorded: { tone: 'info', icon: 'information-circle' },
    held: { tone: 'info', icon: 'pause-circle' },
    noWord: { tone: 'info', icon: 'help-circle' },
};
