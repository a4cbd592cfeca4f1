import type { ManagedArticle } from '@medication-reminder/core';
import MenuBookIcon from '@mui/icons-material/MenuBook';
import { Stack } from '@mui/material';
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
import { CatalogInput } from '../forms/CatalogInput';
import { pagesFor, type Pages } from '../pages';
import { CATEGORIES, LOCALES, STATUSES } from './choices';
import { Preview } from './Preview';
import { Review } from './Review';
import { EditingNotice, StatusChip } from './Status';

const HELP = 'resources.articles.help';

function toInstant(typed: string): string | null {
    return Number.isNaN(Date.parse(typed))
        ? null
        : new Date(typed).toISOString();
}

const inputs = (
    <Stack sx={{ flex: 1, minWidth: 0 }}>
        <TextInput source="title" />
        <TextInput
            source="body"
            multiline
            minRows={10}
            helperText={`${HELP}.body`}
        />
        <SelectInput
            source="locale"
            choices={LOCALES}
            translateChoice={false}
            helperText={`${HELP}.locale`}
        />
        <SelectInput source="category" choices={CATEGORIES} />
        <CatalogInput source="medicineIds" reference="medicines" />
        <CatalogInput
            source="conditionIds"
            reference="conditions"
            helperText={`${HELP}.conditionIds`}
        />
        <DateTimeInput
            source="publishedAt"
            parse={toInstant}
            helperText={`${HELP}.publishedAt`}
        />
    </Stack>
);

const preview = (
    <FormDataConsumer<Partial<ManagedArticle>>>
        {({ formData }) => (
            <Labeled label="preview">
                <Preview title={formData.title} body={formData.body} />
            </Labeled>
        )}
    </FormDataConsumer>
);

export const articlePages: Pages = {
    ...pagesFor({
        sortBy: 'title',
        afterSave: 'show',
        filters: [
            <SelectInput
                key="status"
                source="reviewStatus"
                choices={STATUSES}
                alwaysOn
            />,
            <SelectInput
                key="locale"
                source="locale"
                choices={LOCALES}
                translateChoice={false}
                alwaysOn
            />,
        ],
        columns: (
            <>
                <DataTable.Col source="title" />
                <DataTable.Col source="category">
                    <SelectField source="category" choices={CATEGORIES} />
                </DataTable.Col>
                <DataTable.Col source="locale">
                    <SelectField source="locale" choices={LOCALES} />
                </DataTable.Col>
                <DataTable.Col source="reviewStatus" field={StatusChip} />
                <DataTable.Col source="publishedAt" field={DateField} />
            </>
        ),
        inputs: (
            <>
                <EditingNotice />
                <Stack
                    direction={{ md: 'row' }}
                    sx={{ alignSelf: 'stretch', gap: 3 }}
                >
                    {inputs}
                    {preview}
                </Stack>
            </>
        ),
    }),
    icon: MenuBookIcon,
    show: Review,
};
