import { BooleanField, BooleanInput, DataTable, TextInput } from 'react-admin';
import { bothNames, CatalogInput, pagesFor, type Pages } from './pages';

const nameColumns = (
    <>
        <DataTable.Col source="name" label="English name" />
        <DataTable.Col source="nameZh" label="Chinese name" />
    </>
);

const nameInputs = (
    <>
        <TextInput source="name" label="English name" />
        <TextInput source="nameZh" label="Chinese name" />
    </>
);

export const conditionPages: Pages = {
    ...pagesFor({ sortBy: 'name', columns: nameColumns, inputs: nameInputs }),
    recordRepresentation: bothNames,
};

export const medicinePages: Pages = {
    ...pagesFor({
        sortBy: 'name',
        columns: (
            <>
                {nameColumns}
                <DataTable.Col source="sponsorProduct" field={BooleanField} />
                <DataTable.Col source="active" field={BooleanField} />
            </>
        ),
        inputs: (
            <>
                {nameInputs}
                <CatalogInput
                    source="conditionTags"
                    reference="conditions"
                    label="Prescribed for"
                />
                <BooleanInput
                    source="sponsorProduct"
                    helperText="A patient needs at least one of these to join."
                />
                <BooleanInput
                    source="active"
                    defaultValue
                    helperText="Switched off, it can no longer be chosen. Patients who take it keep their plans."
                />
            </>
        ),
    }),
    recordRepresentation: bothNames,
};
