import type { ReactNode } from 'react';
import { AutocompleteArrayInput, ReferenceArrayInput } from 'react-admin';

interface Props {
    source: string;
    reference: 'medicines' | 'conditions';
    helperText?: string;
}

/** Picks any number of medicines or conditions. */
export function CatalogInput({
    source,
    reference,
    helperText,
}: Props): ReactNode {
    return (
        <ReferenceArrayInput
            source={source}
            reference={reference}
            sort={{ field: 'name', order: 'ASC' }}
            perPage={100}
        >
            <AutocompleteArrayInput
                helperText={helperText}
                noOptionsText="noMatch"
            />
        </ReferenceArrayInput>
    );
}
