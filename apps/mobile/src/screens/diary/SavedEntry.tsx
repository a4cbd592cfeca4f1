import { MessageCard, WhenLoaded } from '@/components/state';
import { Screen } from '@/components/ui';
import {
    useSavedEntry,
    type DiaryTable,
    type EntryAddress,
} from '@/features/diary/entries';
import { dateSchema, type Row } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props<Table extends DiaryTable> {
    table: Table;
    title: string;
    address: EntryAddress;
    children: (entry: Row<Table>) => ReactNode;
}

/** Shows its form once the entry is at hand. The address may come from a link. */
export function SavedEntry<Table extends DiaryTable>(
    props: Props<Table>,
): ReactNode {
    return dateSchema.safeParse(props.address.date).success ? (
        <Lookup {...props} />
    ) : (
        <Screen title={props.title}>
            <Gone />
        </Screen>
    );
}

function Lookup<Table extends DiaryTable>({
    table,
    title,
    address,
    children,
}: Props<Table>): ReactNode {
    const { entry, status, retry } = useSavedEntry(table, address);
    if (entry) return children(entry);
    return (
        <Screen title={title}>
            <WhenLoaded status={status} retry={retry}>
                <Gone />
            </WhenLoaded>
        </Screen>
    );
}

function Gone(): ReactNode {
    const { t } = useTranslation();
    return <MessageCard icon="search" tone="neutral" title={t('diary.gone')} />;
}
