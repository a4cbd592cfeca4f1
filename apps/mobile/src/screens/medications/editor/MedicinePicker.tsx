import { TextField } from '@/components/form';
import { Row, RowGroup, Section, Sheet, Text } from '@/components/ui';
import { useProfile } from '@/features/account/useProfile';
import { otherNameOf } from '@/features/catalog/names';
import { medicinesQuery } from '@/features/catalog/queries';
import { searchCatalog, splitStrength } from '@/features/catalog/search';
import { planMedicineOf, type PickedMedicine } from '@/features/medications';
import { useLanguage } from '@/i18n';
import { nameIn, type Medicine } from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DrugMatches } from '../../prescriptions/DrugMatches';

/** Typing narrows a longer list. */
const MOST_LISTED = 50;

interface Props extends PropsWithChildren {
    /** Shown until she types. */
    shortcut?: ReactNode;
    onPick: (medicine: PickedMedicine) => void;
    onClose: () => void;
}

export function MedicinePicker({
    onPick,
    onClose,
    children,
    shortcut,
}: Props): ReactNode {
    const { t } = useTranslation();
    const [typed, setTyped] = useState('');
    const { data: catalog, isFetching } = useQuery(medicinesQuery);
    const prescribed = useProfile()?.medicineIds ?? [];
    const found = searchCatalog(catalog ?? [], typed);
    const { name: customName, strength } = splitStrength(typed);
    const pick = (medicine: PickedMedicine): void =>
        onPick({ ...medicine, strength });
    return (
        <Sheet
            opensKeyboard
            tall
            title={t('medications.editor.choose')}
            onClose={onClose}
        >
            {children}
            <TextField
                icon="search"
                label={t('medications.editor.search')}
                hint={t('medications.editor.searchHint')}
                autoFocus
                autoCorrect={false}
                value={typed}
                onChangeText={setTyped}
            />
            {!typed && shortcut}
            {!catalog && (
                <Text variant="detail">
                    {t(
                        isFetching
                            ? 'common.loading'
                            : 'medications.editor.listUnavailable',
                    )}
                </Text>
            )}
            <Matches
                title={t('medications.editor.prescribed')}
                medicines={found.filter(({ id }) => prescribed.includes(id))}
                onPick={pick}
            />
            <Matches
                title={t('medications.editor.others')}
                medicines={found.filter(({ id }) => !prescribed.includes(id))}
                onPick={pick}
            />
            <DrugMatches typed={typed} onPick={onPick} />
            {!!customName && (
                <Row
                    icon="create"
                    title={t('medications.editor.useOwn', { name: customName })}
                    detail={t('medications.editor.useOwnHelp')}
                    onPress={() =>
                        pick({
                            medicineId: null,
                            medicineName: null,
                            customName,
                        })
                    }
                />
            )}
        </Sheet>
    );
}

interface MatchesProps extends Pick<Props, 'onPick'> {
    title: string;
    medicines: Medicine[];
}

function Matches({ title, medicines, onPick }: MatchesProps): ReactNode {
    const language = useLanguage();
    if (medicines.length === 0) return null;
    return (
        <Section title={title}>
            <RowGroup>
                {medicines.slice(0, MOST_LISTED).map((medicine) => (
                    <Row
                        key={medicine.id}
                        title={nameIn(language, medicine)}
                        detail={otherNameOf(medicine, language)}
                        onPress={() => onPick(planMedicineOf(medicine))}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
