import { MessageCard, WhenLoaded } from '@/components/state';
import { Inline, Notice, Pill, Screen, Text } from '@/components/ui';
import { useArticle } from '@/features/education/useArticles';
import { formatDate } from '@/i18n/dates';
import { radius } from '@/styles/tokens';
import { TAIPEI, toWallClock, type Article } from '@medication-reminder/core';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MedicineAdvice } from '../hotline/MedicineAdvice';
import { ArticleBody } from './ArticleBody';
import { ArticleCover } from './ArticleCover';
import { BookmarkButton } from './BookmarkButton';
import { CATEGORY_LOOKS } from './categoryLooks';

export function ArticleScreen({
    route,
}: StaticScreenProps<{ id: string }>): ReactNode {
    const { t } = useTranslation();
    const { article, ...load } = useArticle(route.params.id);
    return (
        <Screen
            title={t('education.article')}
            actions={article && <BookmarkButton article={article} />}
        >
            {article ? (
                <>
                    <ArticleHead article={article} />
                    <ArticleBody markdown={article.body} />
                    <MedicineAdvice />
                </>
            ) : (
                <WhenLoaded {...load}>
                    <MessageCard
                        icon="book"
                        title={t('education.gone')}
                        message={t('education.goneHelp')}
                    />
                </WhenLoaded>
            )}
        </Screen>
    );
}

function ArticleHead({ article }: { article: Article }): ReactNode {
    const { t } = useTranslation();
    const { title, category, sample, reviewedAt } = article;
    return (
        <>
            <ArticleCover
                category={category}
                style={{ borderRadius: radius.group }}
            />
            <Inline>
                <Pill
                    tone={CATEGORY_LOOKS[category].tone}
                    label={t(`education.categories.${category}`)}
                />
            </Inline>
            <Text role="heading" aria-level={2} variant="title">
                {title}
            </Text>
            {sample ? (
                <Notice tone="warning" message={t('education.sample')} />
            ) : (
                reviewedAt && (
                    <Text variant="detail">
                        {t('education.reviewed', {
                            date: formatDate(
                                toWallClock(reviewedAt, TAIPEI).date,
                                'full',
                            ),
                        })}
                    </Text>
                )
            )}
        </>
    );
}
