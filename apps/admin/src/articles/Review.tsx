import type { ManagedArticle } from '@medication-reminder/core';
import { Button } from '@mui/material';
import { useState, type ReactNode } from 'react';
import {
    Confirm,
    DateField,
    EditButton,
    FunctionField,
    ReferenceArrayField,
    SelectField,
    Show,
    SimpleShowLayout,
    TextField,
    TopToolbar,
    useNotify,
    useRecordContext,
    useRefresh,
    WithRecord,
} from 'react-admin';
import { callApi } from '../api';
import { CATEGORIES, LOCALES } from './choices';
import { Preview } from './Preview';

export function statusText({
    reviewStatus,
    reviewedBy,
}: Partial<ManagedArticle>): string {
    if (reviewStatus === 'draft') return 'Draft';
    return reviewedBy ? 'Approved' : 'Sample, not reviewed';
}

const NEXT_STEP = {
    draft: {
        action: 'approve',
        label: 'Approve',
        warning:
            'Approve only a text that has passed medical review. Your address and the time are recorded.',
        done: 'Article approved',
    },
    approved: {
        action: 'withdraw',
        label: 'Withdraw',
        warning:
            'It becomes a draft and leaves the app, also for patients who saved it.',
        done: 'Article withdrawn',
    },
};

function ReviewButton(): ReactNode {
    const article = useRecordContext<ManagedArticle>();
    // The revision on show at the press, whatever is fetched afterwards.
    const [pending, setPending] = useState<ManagedArticle>();
    const notify = useNotify();
    const refresh = useRefresh();
    if (!article) return null;
    const { id, title, revision, reviewStatus } = pending ?? article;
    const { action, label, warning, done } = NEXT_STEP[reviewStatus];

    async function confirm(): Promise<void> {
        setPending(undefined);
        await callApi('POST', `articles/${id}/${action}`, { revision }).then(
            () => notify(done, { type: 'success' }),
            (error: Error) => notify(error.message, { type: 'error' }),
        );
        refresh();
    }
    return (
        <>
            <Button
                variant="contained"
                size="small"
                onClick={() => setPending(article)}
            >
                {label}
            </Button>
            <Confirm
                isOpen={!!pending}
                title={
                    <>
                        {label} “{title}”?
                    </>
                }
                content={warning}
                onConfirm={confirm}
                onClose={() => setPending(undefined)}
            />
        </>
    );
}

/** The saved text as patients would get it, and the step that decides if they do. */
export function Review(): ReactNode {
    return (
        <Show
            // A text must not change unnoticed between its reading and its approval.
            queryOptions={{
                refetchOnWindowFocus: false,
                refetchOnReconnect: false,
            }}
            actions={
                <TopToolbar>
                    <EditButton />
                    <ReviewButton />
                </TopToolbar>
            }
        >
            <SimpleShowLayout
                direction="row"
                useFlexGap
                spacing={3}
                sx={{ '& .RaSimpleShowLayout-stack': { flexWrap: 'wrap' } }}
            >
                <FunctionField label="Status" render={statusText} />
                <TextField source="reviewedBy" emptyText="–" />
                <DateField source="reviewedAt" showTime emptyText="–" />
                <DateField
                    source="publishedAt"
                    label="Published from"
                    showTime
                    emptyText="On approval"
                />
                <SelectField source="category" choices={CATEGORIES} />
                <SelectField
                    source="locale"
                    label="Language"
                    choices={LOCALES}
                />
                <ReferenceArrayField
                    source="medicineIds"
                    reference="medicines"
                    label="Medicines"
                />
                <ReferenceArrayField
                    source="conditionIds"
                    reference="conditions"
                    label="Conditions"
                />
            </SimpleShowLayout>
            <SimpleShowLayout>
                <WithRecord<ManagedArticle>
                    label="Preview"
                    render={({ title, body }) => (
                        <Preview title={title} body={body} />
                    )}
                />
            </SimpleShowLayout>
        </Show>
    );
}
