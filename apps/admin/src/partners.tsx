import { PARTNER_CATEGORIES } from '@medication-reminder/core';
import HandshakeIcon from '@mui/icons-material/Handshake';
import {
    BooleanField,
    BooleanInput,
    DataTable,
    SelectField,
    SelectInput,
    TextInput,
} from 'react-admin';
import { choicesOf } from './i18n';
import { pagesFor, type Pages } from './pages';

const CATEGORIES = choicesOf(PARTNER_CATEGORIES, 'partnerCategories');
const HELP = 'resources.partner-services.help';

export const partnerPages: Pages = {
    ...pagesFor({
        sortBy: 'title',
        columns: (
            <>
                <DataTable.Col source="titleZh" />
                <DataTable.Col source="title" />
                <DataTable.Col source="category">
                    <SelectField source="category" choices={CATEGORIES} />
                </DataTable.Col>
                <DataTable.Col source="url" />
                <DataTable.Col source="active" field={BooleanField} />
            </>
        ),
        inputs: (
            <>
                <SelectInput source="category" choices={CATEGORIES} />
                <TextInput source="titleZh" />
                <TextInput source="summaryZh" multiline />
                <TextInput source="title" />
                <TextInput source="summary" multiline />
                <TextInput source="url" helperText={`${HELP}.url`} />
                <BooleanInput source="active" helperText={`${HELP}.active`} />
            </>
        ),
    }),
    icon: HandshakeIcon,
    recordRepresentation: ({ titleZh, title }) => `${titleZh} ${title}`,
};
