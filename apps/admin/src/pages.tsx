import {
    CONTENT_RESOURCES,
    type ContentResource,
} from '@medication-reminder/core';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import {
    AutocompleteArrayInput,
    Create,
    DataTable,
    DeleteButton,
    Edit,
    List,
    ReferenceArrayInput,
    SaveButton,
    SearchInput,
    SimpleForm,
    Toolbar,
    useRecordContext,
    useResourceContext,
    type RaRecord,
    type ResourceProps,
} from 'react-admin';

export type Pages = Omit<ResourceProps, 'name'>;

export function choicesOf(
    labels: Record<string, string>,
): { id: string; name: string }[] {
    return Object.entries(labels).map(([id, name]) => ({ id, name }));
}

function problemText(reason: string, value: unknown): string {
    const [word, limit] = reason.split(':');
    if (!value || word === 'required') return 'Required';
    if (word === 'too_long') return `Use at most ${limit} characters`;
    if (word === 'https_only')
        return 'Enter a full address that starts with https://';
    return word?.replaceAll('_', ' ') ?? reason;
}

/** Checks with the schema that the server checks with. */
function ContentForm({ children }: PropsWithChildren): ReactNode {
    const { input, deletable } =
        CONTENT_RESOURCES[useResourceContext() as ContentResource];
    const exists = useRecordContext()?.id !== undefined;
    const validate = (
        values: Record<string, unknown>,
    ): Record<string, string> =>
        Object.fromEntries(
            input
                .safeParse(values)
                .error?.issues.map(({ path: [field], message }) => [
                    field,
                    problemText(message, values[String(field)]),
                ]) ?? [],
        );
    return (
        <SimpleForm
            warnWhenUnsavedChanges
            validate={validate}
            toolbar={
                <Toolbar sx={{ justifyContent: 'space-between' }}>
                    <SaveButton alwaysEnable />
                    {deletable && exists && (
                        <DeleteButton mutationMode="pessimistic" />
                    )}
                </Toolbar>
            }
        >
            {children}
        </SimpleForm>
    );
}

interface Layout {
    sortBy: string;
    filters?: ReactElement[];
    columns: ReactNode;
    inputs: ReactNode;
    afterSave?: 'list' | 'show';
}

/** A searchable list, and one form for both adding and editing. */
export function pagesFor({
    sortBy,
    filters = [],
    columns,
    inputs,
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
        create: <Create redirect={afterSave}>{form}</Create>,
        edit: (
            // A refetch would slip a colleague's revision under the typed text.
            <Edit
                redirect={afterSave}
                mutationMode="pessimistic"
                queryOptions={{
                    refetchOnWindowFocus: false,
                    refetchOnReconnect: false,
                }}
            >
                {form}
            </Edit>
        ),
    };
}

export const bothNames = ({ name, nameZh }: RaRecord): string =>
    `${name} ${nameZh}`;

interface CatalogInputProps {
    source: string;
    reference: 'medicines' | 'conditions';
    label: string;
    helperText?: string;
}

export function CatalogInput({
    source,
    reference,
    ...wording
}: CatalogInputProps): ReactNode {
    return (
        <ReferenceArrayInput
            source={source}
            reference={reference}
            sort={{ field: 'name', order: 'ASC' }}
            perPage={100}
        >
            <AutocompleteArrayInput {...wording} />
        </ReferenceArrayInput>
    );
}
