import { TextField } from '@/components/form';
import { Row, RowGroup, Section, Sheet, Text } from '@/components/ui';
import { useProfile } from '@/features/account/useProfile';
import { otherNameOf } from '@/features/catalog/names';
import { medicinesQuery } from '@/features/catalog/queries';
import { searchCatalog } from '@/features/catalog/search';
import { planMedicineOf, type PlanMedicine } from '@/features/medications';
import { type Medicine } from '@medication-reminder/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Typing narrows a longer list. */
const MOST_LISTED = 50;

interface Props {
    onPick: (medicine: PlanMedicine) => void;
    onClose: () => void;
}

export function MedicinePicker({ onPick, onClose }: Props): ReactNode {
    const { t } = useTranslation();
    const [typed, setTyped] = useState('');
    const { data: catalog, isFetching } = useQuery(medicinesQuery);
    const prescribed = useProfile()?.medicineIds ?? [];
    const found = searchCatalog(catalog ?? [], typed);
    const customName = typed.trim();
    return (
        <Sheet tall title={t('medications.editor.choose')} onClose={onClose}>
            <TextField
                icon="search"
                label={t('medications.editor.search')}
                hint={t('medications.editor.searchHint')}
                autoCorrect={false}
                value={typed}
                onChangeText={setTyped}
            />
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
                onPick={onPick}
            />
            <Matches
                title={t('medications.editor.others')}
                medicines={found.filter(({ id }) => !prescribed.includes(id))}
                onPick={onPick}
            />
            {!!customName && (
                <Row
                    icon="create"
                    title={t('medications.editor.useOwn', { name: customName })}
                    detail={t('medications.editor.useOwnHelp')}
                    onPress={() =>
                        onPick({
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
    if (medicines.length === 0) return null;
    return (
        <Section title={title}>
            <RowGroup>
                {medicines.slice(0, MOST_LISTED).map((medicine) => (
                    <Row
                        key={medicine.id}
                        title={medicine.name}
                        detail={otherNameOf(medicine, 'en')}
                        onPress={() => onPick(planMedicineOf(medicine))}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
