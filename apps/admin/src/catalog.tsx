import { bagNameOf } from '@medication-reminder/core';
import MedicationIcon from '@mui/icons-material/Medication';
import MonitorHeartIcon from '@mui/icons-material/MonitorHeart';
import {
    BooleanField,
    BooleanInput,
    DataTable,
    TextInput,
    type RaRecord,
} from 'react-admin';
import { CatalogInput } from './forms/CatalogInput';
import { pagesFor, type Pages } from './pages';

const bothNames = ({ name, nameZh }: RaRecord): string =>
    bagNameOf({ name, nameZh }, 'zh-TW');

const nameColumns = (
    <>
        <DataTable.Col source="name" />
        <DataTable.Col source="nameZh" />
    </>
);

export const conditionPages: Pages = {
    ...pagesFor({
        sortBy: 'name',
        defaults: { active: true },
        columns: (
            <>
                {nameColumns}
                <DataTable.Col source="active" field={BooleanField} />
            </>
        ),
        inputs: (
            <>
                <TextInput source="name" />
                <TextInput source="nameZh" />
                <BooleanInput
                    source="active"
                    helperText="resources.conditions.help.active"
                />
            </>
        ),
    }),
    icon: MonitorHeartIcon,
    recordRepresentation: bothNames,
};

const HELP = 'resources.medicines.help';

export const medicinePages: Pages = {
    ...pagesFor({
        sortBy: 'name',
        defaults: { active: true },
        columns: (
            <>
                {nameColumns}
                <DataTable.Col source="sponsorProduct" field={BooleanField} />
                <DataTable.Col source="active" field={BooleanField} />
            </>
        ),
        inputs: (
            <>
                <TextInput source="name" helperText={`${HELP}.name`} />
                <TextInput source="nameZh" helperText={`${HELP}.nameZh`} />
                <CatalogInput source="conditionTags" reference="conditions" />
                <BooleanInput
                    source="sponsorProduct"
                    helperText={`${HELP}.sponsorProduct`}
                />
                <BooleanInput source="active" helperText={`${HELP}.active`} />
            </>
        ),
    }),
    icon: MedicationIcon,
    recordRepresentation: bothNames,
};
