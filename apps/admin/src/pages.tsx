import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
    Create,
    DataTable,
    Edit,
    List,
    SearchInput,
    useNotify,
    useRefresh,
    type HttpError,
    type RaRecord,
    type ResourceProps,
} from 'react-admin';
import { ContentForm } from './forms/ContentForm';

export type Pages = Omit<ResourceProps, 'name'>;

interface Layout {
    sortBy: string;
    filters?: ReactElement[];
    columns: ReactNode;
    inputs: ReactNode;
    /** What a new row starts with. */
    defaults?: Partial<RaRecord>;
    afterSave?: 'list' | 'show';
}

/** Offline, a save would otherwise wait without a word. */
const FAILING_AT_ONCE = { networkMode: 'always' } as const;

function EditPage({
    afterSave,
    children,
}: PropsWithChildren<Pick<Layout, 'afterSave'>>): ReactNode {
    const notify = useNotify();
    const refresh = useRefresh();
    function onError({ message, status }: Partial<HttpError>): void {
        notify(message, { type: 'error' });
        // Brings the colleague's version or deletion, which the form then points out.
        if (status === 409 || status === 404) refresh();
    }
    return (
        <Edit
            redirect={afterSave}
            mutationMode="pessimistic"
            mutationOptions={{ ...FAILING_AT_ONCE, onError }}
        >
            {children}
        </Edit>
    );
}

/** A searchable list, and one form for both adding and editing. */
export function pagesFor({
    sortBy,
    filters = [],
    columns,
    inputs,
    defaults,
    afterSave = 'list',
}: Layout): Pages {
    const form = <ContentForm>{inputs}</ContentForm>;
    return {
        list: (
            <List
                exporter={false}
                perPage={50}
                sort={{ field: sortBy, order: 'ASC' }}
                filters={[
                    <SearchInput key="q" source="q" alwaysOn />,
                    ...filters,
                ]}
            >
                <DataTable bulkActionButtons={false}>{columns}</DataTable>
            </List>
        ),
        create: (
            <Create
                redirect={afterSave}
                record={defaults}
                mutationOptions={FAILING_AT_ONCE}
            >
                {form}
            </Create>
        ),
        edit: <EditPage afterSave={afterSave}>{form}</EditPage>,
    };
}
