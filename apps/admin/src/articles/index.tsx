import type { ManagedArticle } from '@medication-reminder/core';
import {
    DataTable,
    DateField,
    DateTimeInput,
    FormDataConsumer,
    Labeled,
    SelectField,
    SelectInput,
    TextInput,
} from 'react-admin';
import { CatalogInput, pagesFor, type Pages } from '../pages';
import { CATEGORIES, LOCALES, STATUSES } from './choices';
import { Preview } from './Preview';
import { Review, statusText } from './Review';

function toInstant(typed: string): string | null {
    return Number.isNaN(Date.parse(typed))
        ? null
        : new Date(typed).toISOString();
}

export const articlePages: Pages = {
    ...pagesFor({
        sortBy: 'title',
        afterSave: 'show',
        filters: [
            <SelectInput
                key="status"
                source="reviewStatus"
                label="Status"
                choices={STATUSES}
                alwaysOn
            />,
            <SelectInput
                key="locale"
                source="locale"
                label="Language"
                choices={LOCALES}
                alwaysOn
            />,
        ],
        columns: (
            <>
                <DataTable.Col source="title" />
                <DataTable.Col source="category">
                    <SelectField source="category" choices={CATEGORIES} />
                </DataTable.Col>
                <DataTable.Col source="locale" label="Language">
                    <SelectField source="locale" choices={LOCALES} />
                </DataTable.Col>
                <DataTable.Col
                    source="reviewStatus"
                    label="Status"
                    render={statusText}
                />
                <DataTable.Col
                    source="publishedAt"
                    label="Published from"
                    field={DateField}
                />
            </>
        ),
        inputs: (
            <>
                <TextInput source="title" />
                <SelectInput
                    source="locale"
                    label="Language"
                    choices={LOCALES}
                />
                <SelectInput source="category" choices={CATEGORIES} />
                <CatalogInput
                    source="medicineIds"
                    reference="medicines"
                    label="Medicines"
                />
                <CatalogInput
                    source="conditionIds"
                    reference="conditions"
                    label="Conditions"
                    helperText="With no medicine and no condition, every patient gets the article."
                />
                <DateTimeInput
                    source="publishedAt"
                    label="Published from"
                    parse={toInstant}
                    helperText="In your own time zone. Leave it empty to publish on approval."
                />
                <TextInput
                    source="body"
                    multiline
                    minRows={10}
                    helperText="Markdown. Saving a change takes an approved article out of the app until it is approved again."
                />
                <FormDataConsumer<Partial<ManagedArticle>>>
                    {({ formData }) => (
                        <Labeled label="Preview" fullWidth>
                            <Preview
                                title={formData.title}
                                body={formData.body}
                            />
                        </Labeled>
                    )}
                </FormDataConsumer>
            </>
        ),
    }),
    show: Review,
};
