import { MessageCard } from '@/components/state';
import { Button, Card, Notice, Row, RowGroup, Text } from '@/components/ui';
import { useScanner, type Scanner } from '@/features/prescriptions/useScanner';
import type { ScannedPrescription } from '@medication-reminder/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { PasteSheet } from './PasteSheet';

interface Props {
    /** She has said that the paper has no further code. */
    onWhole: (paper: ScannedPrescription) => void;
}

export function Capture({ onWhole }: Props): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const scanner = useScanner();
    const { busy, paper, problem, started } = scanner;
    const [asked, setAsked] = useState<ScannedPrescription>();
    const open = (route: 'PlanEditor' | 'Refillable'): void =>
        navigation.dispatch(StackActions.replace(route));

    if (busy)
        return (
            <MessageCard
                title={t('scan.reading')}
                message={t('scan.readingHelp')}
            />
        );
    // Nothing in a first code says that a second follows, so only she can tell.
    if (paper && paper !== asked)
        return (
            <>
                <MessageCard
                    icon="checkmark-circle"
                    tone="success"
                    title={t('scan.found', { count: paper.items.length })}
                    message={t('scan.another.question')}
                />
                <Button
                    variant="outline"
                    icon="qr-code"
                    label={t('scan.another.yes')}
                    onPress={() => setAsked(paper)}
                />
                <Button
                    variant="outline"
                    icon="checkmark"
                    label={t('scan.another.no')}
                    onPress={() => onWhole(paper)}
                />
                <Button
                    variant="quiet"
                    label={t('scan.restart')}
                    onPress={scanner.restart}
                />
            </>
        );
    return (
        <>
            {problem ? (
                <Notice
                    tone="danger"
                    title={t(`scan.problems.${problem}.title`)}
                    message={t(`scan.problems.${problem}.help`)}
                    action={
                        problem === 'denied'
                            ? {
                                  label: t('diary.photo.openSettings'),
                                  onPress: () => void Linking.openSettings(),
                              }
                            : undefined
                    }
                />
            ) : (
                <Card>
                    <Row
                        flush
                        icon="qr-code"
                        title={t(started ? 'scan.next' : 'scan.how')}
                    />
                    <Text>{t('scan.howHelp')}</Text>
                </Card>
            )}
            <Sources scanner={scanner} />
            {paper && (
                <Button
                    variant="plain"
                    label={t('scan.another.no')}
                    onPress={() => onWhole(paper)}
                />
            )}
            {started && (
                <Button
                    variant="quiet"
                    label={t('scan.restart')}
                    onPress={scanner.restart}
                />
            )}
            <Text variant="detail">{t('scan.private')}</Text>
            <RowGroup>
                <Row
                    icon="create"
                    title={t('scan.typeInstead')}
                    onPress={() => open('PlanEditor')}
                />
                <Row
                    icon="bag-add"
                    tone="info"
                    title={t('pickUps.form.add')}
                    onPress={() => open('Refillable')}
                />
            </RowGroup>
        </>
    );
}

function Sources({ scanner }: { scanner: Scanner }): ReactNode {
    const { t } = useTranslation();
    const [pasting, setPasting] = useState(false);
    return (
        <>
            <Button
                icon="camera"
                label={t('scan.camera')}
                onPress={() => scanner.photograph('camera')}
            />
            <Button
                variant="outline"
                icon="image-outline"
                label={t('scan.library')}
                onPress={() => scanner.photograph('library')}
            />
            <Button
                variant="outline"
                icon="clipboard-outline"
                label={t('scan.paste.open')}
                onPress={() => setPasting(true)}
            />
            {pasting && (
                <PasteSheet
                    scanner={scanner}
                    onClose={() => setPasting(false)}
                />
            )}
        </>
    );
}
