import { MessageCard } from '@/components/state';
import {
    Button,
    Card,
    Notice,
    ProgressBar,
    Row,
    RowGroup,
    Screen,
    Text,
} from '@/components/ui';
import { useFileImport } from '@/features/imports/useFileImport';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilePreview } from './FilePreview';
import { QuestionCard } from './QuestionCard';

export function ImportScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { stage, progress, failure, choose } = useFileImport();
    const title = t('imports.title');
    if (progress !== null)
        return (
            <Screen title={title}>
                <Card>
                    <Text variant="rowTitle">{t('imports.working')}</Text>
                    <ProgressBar
                        label={t('imports.working')}
                        share={progress}
                    />
                </Card>
            </Screen>
        );

    const count = stage.at === 'preview' ? stage.preview.fresh.length : 0;
    return (
        <Screen
            title={title}
            footer={
                stage.at === 'preview' &&
                count > 0 && (
                    <Button
                        label={t('imports.add', { count })}
                        onPress={stage.save}
                    />
                )
            }
        >
            {failure && <Notice tone="danger" message={failure} />}
            {stage.at === 'start' && (
                <RowGroup>
                    <Row
                        icon="document-text"
                        title={t('imports.file.title')}
                        detail={t('imports.file.help')}
                        onPress={choose}
                    />
                    <Row
                        icon="create"
                        tone="secondary"
                        title={t('imports.paper.title')}
                        detail={t('imports.paper.help')}
                        onPress={() => navigation.navigate('PaperWeek')}
                    />
                </RowGroup>
            )}
            {stage.at === 'question' && (
                <QuestionCard
                    question={stage.question}
                    onAnswer={stage.answer}
                />
            )}
            {stage.at === 'preview' && <FilePreview preview={stage.preview} />}
            {stage.at === 'saved' && (
                <>
                    <MessageCard
                        icon="checkmark-circle"
                        tone="success"
                        title={t('imports.saved', { count: stage.count })}
                        action={{
                            label: t('common.done'),
                            onPress: navigation.goBack,
                        }}
                    />
                    <Button
                        variant="outline"
                        label={t('common.undo')}
                        onPress={stage.undo}
                    />
                </>
            )}
            {stage.at !== 'start' && (
                <Button
                    variant="plain"
                    label={t('imports.file.another')}
                    onPress={choose}
                />
            )}
        </Screen>
    );
}
