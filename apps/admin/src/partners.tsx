import type { PartnerCategory } from '@medication-reminder/core';
import {
    BooleanField,
    BooleanInput,
    DataTable,
    SelectField,
    SelectInput,
    TextInput,
} from 'react-admin';
import { choicesOf, pagesFor, type Pages } from './pages';

const CATEGORIES = choicesOf({
    food: 'Food',
    medical: 'Medical care',
    living: 'Living',
    transport: 'Transport',
} satisfies Record<PartnerCategory, string>);

export const partnerPages: Pages = {
    ...pagesFor({
        sortBy: 'title',
        columns: (
            <>
                <DataTable.Col source="title" label="English title" />
                <DataTable.Col source="titleZh" label="Chinese title" />
                <DataTable.Col source="category">
                    <SelectField source="category" choices={CATEGORIES} />
                </DataTable.Col>
                <DataTable.Col source="url" label="Page" />
                <DataTable.Col source="active" field={BooleanField} />
            </>
        ),
        inputs: (
            <>
                <SelectInput source="category" choices={CATEGORIES} />
                <TextInput source="title" label="English title" />
                <TextInput source="summary" label="English summary" multiline />
                <TextInput source="titleZh" label="Chinese title" />
                <TextInput
                    source="summaryZh"
                    label="Chinese summary"
                    multiline
                />
                <TextInput
                    source="url"
                    label="Page"
                    helperText="An https:// address."
                />
                <BooleanInput
                    source="active"
                    helperText="Patients see it only while this is on."
                />
            </>
        ),
    }),
    options: { label: 'Partner services' },
};
