import type { ManagedArticle } from '@medication-reminder/core';
import { Alert, AlertTitle, Chip } from '@mui/material';
import type { ReactNode } from 'react';
import { useRecordContext, useTranslate } from 'react-admin';

const TONES = {
    draft: 'warning',
    approved: 'success',
    scheduled: 'info',
    sample: 'info',
    deleted: 'error',
} as const;

function useStatus(): keyof typeof TONES {
    const { reviewStatus, reviewedBy, publishedAt, deleted } =
        useRecordContext<ManagedArticle & { deleted?: boolean }>() ?? {};
    if (deleted) return 'deleted';
    if (reviewStatus !== 'approved') return 'draft';
    if (!reviewedBy) return 'sample';
    return new Date(publishedAt ?? 0) > new Date() ? 'scheduled' : 'approved';
}

export function StatusChip(): ReactNode {
    const translate = useTranslate();
    const status = useStatus();
    return (
        <Chip
            size="small"
            variant="outlined"
            color={TONES[status]}
            label={translate(`status.${status}`)}
        />
    );
}

/** Says whether patients get the article. */
export function StatusNotice(): ReactNode {
    const translate = useTranslate();
    const status = useStatus();
    return (
        <Alert role="status" severity={TONES[status]}>
            <AlertTitle>{translate(`status.${status}`)}</AlertTitle>
            {translate(`whoSees.${status}`)}
        </Alert>
    );
}

export function EditingNotice(): ReactNode {
    const translate = useTranslate();
    if (['draft', 'deleted'].includes(useStatus())) return null;
    return (
        <Alert role="note" severity="warning">
            {translate('editingApproved')}
        </Alert>
    );
}
