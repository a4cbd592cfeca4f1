import { Field, TextField } from '@/components/form';
import { WhenLoaded } from '@/components/state';
import {
    Button,
    CheckRow,
    Chip,
    Inline,
    Sheet,
    Stack,
    Text,
} from '@/components/ui';
import { otherNameOf } from '@/features/catalog/names';
import { conditionsQuery, medicinesQuery } from '@/features/catalog/queries';
import { searchCatalog } from '@/features/catalog/search';
import { useRetired } from '@/features/catalog/useRetired';
import { useLanguage } from '@/i18n';
import { loadOf } from '@/lib/load';
import { toggled } from '@/lib/toggled';
import { bagNameOf, nameIn, type Condition } from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface Props {
    name: 'medicineIds' | 'conditionIds';
    hint?: string;
}

/** Picks any number of medicines or conditions, in the enclosing form. */
export function CatalogField({ name, hint }: Props): ReactNode {
    const { t } = useTranslation();
    const appLanguage = useLanguage();
    const ofMedicines = name === 'medicineIds';
    const medicines = useQuery({ ...medicinesQuery, enabled: ofMedicines });
    const conditions = useQuery({ ...conditionsQuery, enabled: !ofMedicines });
    const catalog = ofMedicines ? medicines : conditions;
    // Medicine bags print the generic name in English.
    const language = ofMedicines ? 'en' : appLanguage;
    const { field } = useController<
        Record<Props['name'], string[]>,
        Props['name']
    >({ name });
    // Null while the sheet is closed.
    const [search, setSearch] = useState<string | null>(null);
    const entries = [
        ...(catalog.data ?? []),
        ...useRetired(name, catalog.data),
    ];
    const found = searchCatalog(entries, search ?? '');
    const isChosen = ({ id }: Condition): boolean => field.value.includes(id);
    const toggle = (entry: Condition): void =>
        field.onChange(toggled(field.value, entry.id));
    const close = (): void => setSearch(null);

    return (
        <Field label={t(`account.profile.${name}.label`)} hint={hint}>
            <Inline wrap gap="sm">
                {entries.filter(isChosen).map((entry) => (
                    <Chip
                        key={entry.id}
                        selected
                        label={
                            ofMedicines
                                ? bagNameOf(entry, appLanguage)
                                : nameIn(language, entry)
                        }
                        onPress={() => toggle(entry)}
                    />
                ))}
                <Button
                    compact
                    variant="tinted"
                    icon="add"
                    label={t(`account.profile.${name}.choose`)}
                    onPress={() => setSearch('')}
                />
            </Inline>
            {search !== null && (
                <Sheet
                    tall
                    title={t(`account.profile.${name}.choose`)}
                    onClose={close}
                    footer={
                        <Button grow label={t('common.done')} onPress={close} />
                    }
                >
                    <TextField
                        icon="search"
                        enterKeyHint="search"
                        label={t('account.profile.search')}
                        hint={
                            ofMedicines
                                ? t('medications.editor.searchHint')
                                : undefined
                        }
                        value={search}
                        onChangeText={setSearch}
                        autoCorrect={false}
                        // The next name replaces the one that was just ticked.
                        selectTextOnFocus
                    />
                    {!catalog.data && <WhenLoaded {...loadOf(catalog)} />}
                    {catalog.data && found.length === 0 && (
                        <Text color="textSecondary">
                            {t(`account.profile.${name}.nothingFound`)}
                        </Text>
                    )}
                    <Stack gap="xs">
                        {found.map((entry) => (
                            <CheckRow
                                key={entry.id}
                                flush
                                title={nameIn(language, entry)}
                                detail={otherNameOf(entry, language)}
                                value={isChosen(entry)}
                                onChange={() => toggle(entry)}
                            />
                        ))}
                    </Stack>
                </Sheet>
            )}
        </Field>
    );
}
