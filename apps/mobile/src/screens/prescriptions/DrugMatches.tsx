import { Row, RowGroup, Section, Text } from '@/components/ui';
import type { PickedMedicine } from '@/features/medications';
import { useDrugsNamed } from '@/features/prescriptions/drugQueries';
import { useLanguage } from '@/i18n';
import { fieldsOfDrug, nameIn, plainName } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    typed: string;
    onPick: (medicine: PickedMedicine) => void;
}

/** The products of the national drug table that go by the typed name. */
export function DrugMatches({ typed, onPick }: Props): ReactNode {
    const { t } = useTranslation();
    const language = useLanguage();
    const drugs = useDrugsNamed(typed);
    if (!drugs[0]) return null;
    return (
        <Section title={t('scan.drugs.title')}>
            <RowGroup>
                {drugs.map((drug) => {
                    const { unit: _, ...medicine } = fieldsOfDrug(drug);
                    const form =
                        medicine.form && t(`planEditor.forms.${medicine.form}`);
                    return (
                        <Row
                            key={drug.code}
                            title={plainName(
                                nameIn(language, drug) || drug.name,
                            )}
                            detail={[
                                drug.ingredients.replaceAll('+', ' + '),
                                form,
                            ]
                                .filter(Boolean)
                                .join(' · ')}
                            onPress={() => onPick(medicine)}
                        />
                    );
                })}
            </RowGroup>
            <Text variant="detail">
                {t(drugs[0].sample ? 'scan.drugs.sample' : 'scan.drugs.credit')}
            </Text>
        </Section>
    );
}
