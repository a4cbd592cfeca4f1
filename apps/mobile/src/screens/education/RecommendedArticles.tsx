import { Card, Inline, Pill, Section, Stack, Text } from '@/components/ui';
import { useMatchedArticles } from '@/features/education/useArticles';
import { useTextScale } from '@/styles/theme';
import { size, space } from '@/styles/tokens';
import type { Article } from '@medication-reminder/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ArticleCover } from './ArticleCover';
import { CATEGORY_LOOKS } from './categoryLooks';
import { SampleLabel } from './SampleLabel';

const SHOWN = 4;
const CARD_WIDTH = size.largeTile * 3;
/** Wider than this, a card would not fit a small phone. */
const MAX_CARD_SCALE = 1.3;

export function RecommendedArticles(): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { articles } = useMatchedArticles();
    if (!articles?.length) return null;
    return (
        <Section
            title={t('education.recommended')}
            action={{
                label: t('common.seeAll'),
                onPress: () =>
                    navigation.navigate('Tabs', { screen: 'Education' }),
            }}
        >
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.cards}
            >
                {articles.slice(0, SHOWN).map((article) => (
                    <ArticleCard key={article.id} article={article} />
                ))}
            </ScrollView>
        </Section>
    );
}

function ArticleCard({ article }: { article: Article }): ReactNode {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const width = CARD_WIDTH * Math.min(useTextScale(), MAX_CARD_SCALE);
    const { id, title, category, sample } = article;
    const look = CATEGORY_LOOKS[category];
    return (
        <Card
            style={{ width }}
            onPress={() => navigation.navigate('Article', { id })}
        >
            <ArticleCover category={category} style={styles.cover} />
            <Stack gap="xs">
                <Inline>
                    <Pill
                        tone={look.tone}
                        label={t(`education.categories.${category}`)}
                    />
                </Inline>
                <Text variant="rowTitle">{title}</Text>
                {sample && <SampleLabel />}
            </Stack>
        </Card>
    );
}

// The strip runs under Home's gutter, so the next card shows at the edge.
const styles = StyleSheet.create({
    strip: { marginHorizontal: -space.lg },
    cover: { margin: -space.lg, marginBottom: 0 },
    cards: {
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingBottom: space.md,
    },
});
