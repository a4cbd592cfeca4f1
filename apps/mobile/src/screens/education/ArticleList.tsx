import { WhenLoaded } from '@/components/state';
import {
    IconTile,
    Inline,
    RowGroup,
    Stack,
    Text,
    Touchable,
} from '@/components/ui';
import type { Articles } from '@/features/education/useArticles';
import { useIsCramped } from '@/styles/theme';
import { space } from '@/styles/tokens';
import type { Article } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BookmarkButton } from './BookmarkButton';
import { CATEGORY_LOOKS } from './categoryLooks';
import { SampleLabel } from './SampleLabel';

export function ArticleList({
    articles,
    empty,
    ...load
}: Articles & { empty: ReactNode }): ReactNode {
    if (!articles) return <WhenLoaded {...load} />;
    if (articles.length === 0) return empty;
    return (
        <RowGroup>
            {articles.map((article) => (
                <ArticleRow key={article.id} article={article} />
            ))}
        </RowGroup>
    );
}

function ArticleRow({ article }: { article: Article }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const cramped = useIsCramped();
    const { id, title, category, sample } = article;
    return (
        <Inline gap="xxs" style={cramped ? styles.stacked : styles.row}>
            <Touchable
                testID="article"
                style={[styles.opener, !cramped && styles.beside]}
                onPress={() => navigation.navigate('Article', { id })}
            >
                <Inline>
                    <IconTile {...CATEGORY_LOOKS[category]} />
                    <Stack gap="xxs" fill>
                        <Text variant="rowTitle">{title}</Text>
                        <Text variant="detail">
                            {t(`education.categories.${category}`)}
                        </Text>
                        {sample && <SampleLabel />}
                    </Stack>
                </Inline>
            </Touchable>
            <BookmarkButton bare article={article} />
        </Inline>
    );
}

const styles = StyleSheet.create({
    row: { marginRight: -space.md },
    stacked: { flexDirection: 'column', alignItems: 'flex-end' },
    beside: { flex: 1 },
    opener: { alignSelf: 'stretch', paddingVertical: space.md },
});
