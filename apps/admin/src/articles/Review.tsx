import type { ManagedArticle } from '@medication-reminder/core';
import { Button } from '@mui/material';
import { useState, type ReactNode } from 'react';
import {
    Confirm,
    DateField,
    EditButton,
    ReferenceArrayField,
    SelectField,
    Show,
    SimpleShowLayout,
    SingleFieldList,
    TextField,
    TopToolbar,
    useNotify,
    useRecordContext,
    useRefresh,
    useTranslate,
    WithRecord,
} from 'react-admin';
import { callApi } from '../api';
import { CATEGORIES, LOCALES } from './choices';
import { Preview } from './Preview';
import { StatusNotice } from './Status';

const NEXT_STEP = { draft: 'approve', approved: 'withdraw' };

function ReviewButton(): ReactNode {
    const article = useRecordContext<ManagedArticle & { deleted?: boolean }>();
    // The revision on show at the press, whatever is fetched afterwards.
    const [pending, setPending] = useState<ManagedArticle>();
    const translate = useTranslate();
    const notify = useNotify();
    const refresh = useRefresh();
    if (!article || article.deleted) return null;
    const { id, title, revision, reviewStatus } = pending ?? article;
    const step = NEXT_STEP[reviewStatus];

    async function confirm(): Promise<void> {
        setPending(undefined);
        await callApi('POST', `articles/${id}/${step}`, { revision }).then(
            () => notify(`${step}.done`, { type: 'success' }),
            (error: Error) => notify(error.message, { type: 'error' }),
        );
        refresh();
    }
    return (
        <>
            <Button
                variant={step === 'approve' ? 'contained' : 'outlined'}
                size="small"
                onClick={() => setPending(article)}
            >
                {translate(`${step}.action`)}
            </Button>
            <Confirm
                isOpen={!!pending}
                title={`${step}.question`}
                titleTranslateOptions={{ title }}
                content={`${step}.warning`}
                confirm={`${step}.action`}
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
            <SimpleShowLayout>
                <StatusNotice />
            </SimpleShowLayout>
            <SimpleShowLayout
                direction="row"
                useFlexGap
                spacing={3}
                sx={{ '& .RaSimpleShowLayout-stack': { flexWrap: 'wrap' } }}
            >
                <TextField source="reviewedBy" emptyText="–" />
                <DateField source="reviewedAt" showTime emptyText="–" />
                <DateField
                    source="publishedAt"
                    showTime
                    emptyText="onApproval"
                />
                <SelectField source="category" choices={CATEGORIES} />
                <SelectField source="locale" choices={LOCALES} />
                <ReferenceArrayField source="medicineIds" reference="medicines">
                    <SingleFieldList linkType={false} empty="–" />
                </ReferenceArrayField>
                <ReferenceArrayField
                    source="conditionIds"
                    reference="conditions"
                >
                    <SingleFieldList linkType={false} empty="–" />
                </ReferenceArrayField>
            </SimpleShowLayout>
            <SimpleShowLayout>
                <WithRecord<ManagedArticle>
                    label="preview"
                    render={({ title, body }) => (
                        <Preview title={title} body={body} />
                    )}
                />
            </SimpleShowLayout>
        </Show>
    );
}
