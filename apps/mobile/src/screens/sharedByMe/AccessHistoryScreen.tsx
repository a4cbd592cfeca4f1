import { LoadingPanel, MessageCard, WhenLoaded } from '@/components/state';
import { Card, Row, Screen, Text } from '@/components/ui';
import { useMomentText } from '@/features/clock/ownerClock';
import { useAccessHistory } from '@/features/sharedByMe/queries';
import { scopeName, scopeTile } from '@/features/sharedByMe/scopes';
import { loadOf } from '@/lib/load';
import { space } from '@/styles/tokens';
import type { AccessLine } from '@medication-reminder/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

export function AccessHistoryScreen(): ReactNode {
    const { t } = useTranslation();
    const history = useAccessHistory();
    return (
        <Screen scroll={false} title={t('sharing.history.title')}>
            <FlatList
                tabIndex={0}
                data={history.data}
                keyExtractor={(line) =>
                    line.at + line.viewerId + (line.printed ?? line.scope)
                }
                renderItem={({ item }) => <Line line={item} />}
                onEndReached={() =>
                    history.hasNextPage &&
                    history.fetchNextPage({ cancelRefetch: false })
                }
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <Text color="textSecondary">
                        {t('sharing.history.help')}
                    </Text>
                }
                ListFooterComponent={
                    <WhenLoaded {...loadOf(history)}>
                        {history.hasNextPage ? (
                            <LoadingPanel />
                        ) : (
                            !history.data?.length && (
                                <MessageCard
                                    icon="eye-off"
                                    title={t('sharing.history.empty')}
                                />
                            )
                        )}
                    </WhenLoaded>
                }
            />
        </Screen>
    );
}

function Line({ line }: { line: AccessLine }): ReactNode {
    const { t } = useTranslation();
    const { scope, printed, viewerName, maskedContact } = line;
    const when = useMomentText()(line.at);
    const what = printed
        ? t(`sharing.history.printed.${printed}`)
        : scopeName(scope);
    return (
        <Card>
            <Row
                flush
                {...(printed
                    ? { icon: 'print', tone: 'info' }
                    : scopeTile(scope))}
                title={viewerName}
                detail={`${what} · ${when}\n${maskedContact}`}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    list: { gap: space.md, padding: space.xl, paddingTop: space.sm },
});
